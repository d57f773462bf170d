import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestPhone, parseTime } from './test-phone';
import type { WatchAlarm, WatchContextContent } from '../../src/domain/watch/watch-context';
import type {
  CommandMessage,
  WatchCommand,
  WatchEventMessage,
  WatchSignals,
} from '../../src/domain/watch/watch-message';
import { createServiceContext, type ServiceContext } from '../../src/services/service-context';
import { WatchLink } from '../../src/services/watch/watch-link';
import type { SimulatedPhone } from '../fakes/simulated-phone';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../swift-tests/fixtures/watch');

/** Returns JSON text that the Swift tests read too. */
export function readWatchFixture(name: string): string {
  return readFileSync(path.join(FIXTURE_DIRECTORY, `${name}.json`), 'utf8');
}

export function createCommandMessage(command: WatchCommand, time: string): CommandMessage {
  const id = `${command}-${time}`;
  const sentAt = parseTime(time);
  return { version: 1, type: 'command', id, sentAt, command, dismissedTargetAt: null };
}

/** A 07:00 alarm whose sunrise lasts until 06:40. */
export function createWatchAlarm(overrides: Partial<WatchAlarm> = {}): WatchAlarm {
  return {
    windowStartAt: parseTime('06:30'),
    motionStartAt: parseTime('06:40'),
    targetAt: parseTime('07:00'),
    hapticOnly: false,
    phase: 'scheduled',
    snoozeEndAt: null,
    ...overrides,
  };
}

export function createContextContent(
  overrides: Partial<WatchContextContent> = {},
): WatchContextContent {
  return { night: null, alarm: null, recipeCount: 0, nightLight: 'unavailable', ...overrides };
}

interface TestWatchLink {
  phone: SimulatedPhone;
  context: ServiceContext;
  watchLink: WatchLink;
  emittedSignals: WatchSignals[];
  emittedMessages: WatchEventMessage[];
}

/** Launches a process that runs only the watch link, on a new phone unless one is given. */
export async function launchWatchLink(existingPhone?: SimulatedPhone): Promise<TestWatchLink> {
  const phone = existingPhone ?? (await createTestPhone());
  const context = await createServiceContext(phone.launchProcess());
  const watchLink = new WatchLink(context);
  const emittedSignals: WatchSignals[] = [];
  const emittedMessages: WatchEventMessage[] = [];
  await watchLink.start();
  watchLink.events.on('signals', (signals) => emittedSignals.push(signals));
  watchLink.events.on('command', (message) => emittedMessages.push(message));
  watchLink.events.on('alarmRang', (message) => emittedMessages.push(message));
  await watchLink.processInbox();
  await phone.clock.waitForIdle();
  return { phone, context, watchLink, emittedSignals, emittedMessages };
}
