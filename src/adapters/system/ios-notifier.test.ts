import { createNanoEvents } from 'nanoevents';
import { err, ok } from 'neverthrow';

import { createIosNotifier } from './ios-notifier';

const NOW = 10_000;
const CONTENT = { title: 'Title', body: 'Body', path: '/ringing' };

let mockCenter;

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  setNotificationHandler: (handler) => void (mockCenter.handler = handler),
  getPermissionsAsync: async () => ({ status: mockCenter.permission }),
  scheduleNotificationAsync: async (request) => {
    mockCenter.requests.set(request.identifier, request);
    return request.identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) =>
    void mockCenter.requests.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...mockCenter.requests.values()],
  getLastNotificationResponse: () => mockCenter.lastResponse,
  clearLastNotificationResponse: () => void (mockCenter.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => ({
    remove: mockCenter.events.on('response', listener),
  }),
}));

function createNotifier(permission = 'granted') {
  mockCenter = { permission, requests: new Map(), events: createNanoEvents(), lastResponse: null };
  return createIosNotifier({ now: () => NOW });
}

const createWeekly = (weekdays) => ({
  ...CONTENT,
  schedule: { type: 'weekly', hour: 7, minute: 0, weekdays },
});
const createFixed = (at) => ({ ...CONTENT, schedule: { type: 'fixed', at } });
const listRequests = () => [...mockCenter.requests.values()];

function tapNotification(data) {
  mockCenter.lastResponse = { notification: { request: { content: { data } } } };
  mockCenter.events.emit('response', mockCenter.lastResponse);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('schedules Monday and Sunday under the weekday numbers of iOS', async () => {
  await createNotifier().replaceNotifications('bedtime', [createWeekly([1, 7])]);

  expect(listRequests().map(({ trigger }) => trigger.weekday)).toEqual([2, 1]);
});

it('counts a notification once, whatever its number of weekdays', async () => {
  const notifier = createNotifier();

  await notifier.replaceNotifications('alarm', [createWeekly([1, 2, 3]), createFixed(NOW + 5000)]);

  expect(await notifier.countScheduled('alarm')).toEqual(ok(2));
});

it('makes an alarm time sensitive and gives it the alarm tone', async () => {
  await createNotifier().replaceNotifications('alarm', [createWeekly([1])]);

  expect(listRequests()[0].content).toMatchObject({
    sound: 'alarm.wav',
    interruptionLevel: 'timeSensitive',
  });
});

it('skips a time that has passed and rounds an imminent one up', async () => {
  await createNotifier().replaceNotifications('alarm', [createFixed(NOW), createFixed(NOW + 300)]);

  expect(listRequests().map(({ trigger }) => trigger.date)).toEqual([NOW + 1000]);
});

it('replaces one group and leaves the other', async () => {
  const notifier = createNotifier();
  await notifier.replaceNotifications('bedtime', [createWeekly([1])]);

  await Promise.all([
    notifier.replaceNotifications('alarm', [createWeekly([1, 2])]),
    notifier.replaceNotifications('alarm', []),
  ]);

  expect([...mockCenter.requests.keys()]).toEqual(['bedtime:0:0']);
});

it('refuses to schedule without permission', async () => {
  const notifier = createNotifier('undetermined');

  expect(await notifier.replaceNotifications('alarm', [createWeekly([1])])).toEqual(
    err({ code: 'denied' }),
  );
});

it.each([
  ['alarm', true],
  ['bedtime', false],
])('presents the %s group in the foreground: %s', async (group, isPresented) => {
  await createNotifier().replaceNotifications(group, [createWeekly([1])]);

  const behavior = await mockCenter.handler.handleNotification({ request: listRequests()[0] });

  expect(behavior).toMatchObject({ shouldShowBanner: isPresented, shouldPlaySound: isPresented });
});

it('reports the tap that launched the app once', () => {
  const notifier = createNotifier();
  const paths = [];
  tapNotification({ path: '/history' });

  notifier.subscribeToTaps((path) => paths.push(path));
  notifier.subscribeToTaps((path) => paths.push(path));
  jest.runAllTimers();

  expect(paths).toEqual(['/history']);
});

it('reports later taps, except on a notification without a path', () => {
  const paths = [];
  createNotifier().subscribeToTaps((path) => paths.push(path));

  tapNotification(undefined);
  tapNotification({ path: '/' });

  expect(paths).toEqual(['/']);
});
