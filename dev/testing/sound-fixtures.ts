import { createTestPhone, parseTime } from './test-phone';
import { createServiceContext } from '../../src/services/service-context';
import { SoundPlayer } from '../../src/services/sounds/sound-player';
import type { SimulatedPhone } from '../fakes/simulated-phone';

export async function launchSoundPlayer(phone: SimulatedPhone): Promise<SoundPlayer> {
  const player = new SoundPlayer(await createServiceContext(phone.launchProcess()));
  await player.start();
  return player;
}

/** Starts rain at 23:00 with a 15 min timer. */
export async function startTimedRain(): Promise<{ phone: SimulatedPhone; player: SoundPlayer }> {
  const phone = await createTestPhone({ startAt: parseTime('23:00') });
  const player = await launchSoundPlayer(phone);
  await player.setTimer(15);
  await player.playSound('rain');
  return { phone, player };
}
