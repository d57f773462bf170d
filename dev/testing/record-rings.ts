import type { Timestamp } from '../../src/domain/time/timestamp';
import type { SimulatedPhone } from '../fakes/simulated-phone';

export interface ObservedRing {
  at: Timestamp;
  output: 'tone' | 'system' | 'notification' | 'watch';
}

/** Returns a function that lists every ring so far, from the fakes and not from the app's state. */
export function recordRings(phone: SimulatedPhone): () => ObservedRing[] {
  const toneStarts: { at: Timestamp }[] = [];
  let wasTonePlaying = false;
  phone.audio.events.on('change', () => {
    const { isAlarmTonePlaying } = phone.audio;
    if (isAlarmTonePlaying && !wasTonePlaying) toneStarts.push({ at: phone.clock.now() });
    wasTonePlaying = isAlarmTonePlaying;
  });

  return () =>
    [
      ...labelRings(toneStarts, 'tone'),
      ...labelRings(phone.alarms.firings, 'system'),
      ...labelRings(
        phone.notifier.deliveries.filter(({ group }) => group === 'alarm'),
        'notification',
      ),
      ...labelRings(phone.watch.firings, 'watch'),
    ].sort((first, second) => first.at - second.at);
}

function labelRings(
  events: readonly { at: Timestamp }[],
  output: ObservedRing['output'],
): ObservedRing[] {
  return events.map(({ at }) => ({ at, output }));
}
