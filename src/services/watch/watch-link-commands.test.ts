import { WatchLink } from './watch-link';
import { createTestPhone, parseTime } from '../../../dev/testing/test-phone';
import {
  createCommandMessage,
  createContextContent,
  launchWatchLink,
  readWatchFixture,
} from '../../../dev/testing/watch-fixtures';
import { createServiceContext } from '../service-context';

const STOP_MESSAGE = createCommandMessage('stopAlarm', '22:00');

async function deliverMessages(phone, ...messages) {
  for (const message of messages) phone.watch.receiveJson(JSON.stringify(message));
  await phone.clock.waitForIdle();
}

it('leaves the inbox alone until listeners are attached', async () => {
  const phone = await createTestPhone();
  await new WatchLink(await createServiceContext(phone.launchProcess())).start();

  await deliverMessages(phone, STOP_MESSAGE);

  expect(phone.watch.inbox).toHaveLength(1);
});

it('emits waiting messages in the order in which they were sent', async () => {
  const phone = await createTestPhone({ startAt: parseTime('06:45') });
  const rangMessage = JSON.parse(readWatchFixture('message-alarm-rang'));
  const stopMessage = createCommandMessage('stopAlarm', '06:42');
  await deliverMessages(phone, stopMessage, rangMessage);

  const { emittedMessages } = await launchWatchLink(phone);

  expect(emittedMessages).toEqual([rangMessage, stopMessage]);
});

it('emits a duplicated command once', async () => {
  const { phone, emittedMessages } = await launchWatchLink();

  await deliverMessages(phone, STOP_MESSAGE, STOP_MESSAGE);

  expect(emittedMessages).toEqual([STOP_MESSAGE]);
});

it('recognizes a duplicate after a relaunch', async () => {
  const { phone } = await launchWatchLink();
  await deliverMessages(phone, STOP_MESSAGE);
  const { emittedMessages } = await launchWatchLink(phone);

  await deliverMessages(phone, STOP_MESSAGE);

  expect(emittedMessages).toEqual([]);
});

it('emits a command again when the process died while handling it', async () => {
  const { phone, watchLink } = await launchWatchLink();
  watchLink.events.on('command', (_message, waitUntil) => waitUntil(new Promise(() => undefined)));
  await deliverMessages(phone, STOP_MESSAGE);

  const { emittedMessages } = await launchWatchLink(phone);

  expect(emittedMessages).toEqual([STOP_MESSAGE]);
});

it('does not start a night that was requested hours ago', async () => {
  const { phone, emittedMessages } = await launchWatchLink();
  await phone.lockPhone();
  phone.watch.app.startNight();
  await phone.clock.advanceTo(parseTime('07:00'));

  await phone.unlockPhone();

  expect(emittedMessages).toEqual([]);
  expect(phone.watch.inbox).toEqual([]);
});

it('does not start a night whose end arrived first', async () => {
  const { phone, emittedMessages } = await launchWatchLink();
  const endMessage = createCommandMessage('endNight', '21:59');
  await deliverMessages(phone, endMessage);

  await deliverMessages(phone, createCommandMessage('startNight', '21:58'));

  expect(emittedMessages).toEqual([endMessage]);
});

it('emits Stop from behind a backlog that a full disk cannot store', async () => {
  const { phone, emittedMessages } = await launchWatchLink();
  phone.storage.isDiskFull = true;
  const signalsMessage = JSON.parse(readWatchFixture('message-signals'));
  await deliverMessages(phone, ...Array(120).fill(signalsMessage));

  await deliverMessages(phone, STOP_MESSAGE);

  expect(emittedMessages).toEqual([STOP_MESSAGE]);
});

it('drops a malformed message and reports it by code', async () => {
  const { phone, emittedMessages } = await launchWatchLink();

  await deliverMessages(phone, { ...STOP_MESSAGE, sentAt: 'now' }, STOP_MESSAGE);

  expect(phone.errorReporter.reportedCodes).toEqual(['watch_message_malformed']);
  expect(emittedMessages).toEqual([STOP_MESSAGE]);
});

it('drops a message from a newer watch app without a report', async () => {
  const { phone, emittedMessages } = await launchWatchLink();

  await deliverMessages(phone, { ...STOP_MESSAGE, version: 2 });

  expect(emittedMessages).toEqual([]);
  expect(phone.errorReporter.reportedCodes).toEqual([]);
  expect(phone.watch.inbox).toEqual([]);
});

it('acknowledges a command only once JavaScript has handled it', async () => {
  const { phone, watchLink } = await launchWatchLink();
  await watchLink.publishContext(createContextContent());
  await phone.lockPhone();
  phone.watch.app.startNight();
  await phone.clock.advanceBy(5000);
  expect(phone.watch.app.hasUnacknowledgedCommand()).toBe(true);

  await phone.unlockPhone();

  expect(phone.watch.app.hasUnacknowledgedCommand()).toBe(false);
});
