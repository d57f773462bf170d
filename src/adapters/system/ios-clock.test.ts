import { createNanoEvents } from 'nanoevents';

import { IosClock } from './ios-clock';
import { createTimeZone } from '../../../dev/fakes/time-zone';
import { DAY_MS, HOUR_MS } from '../../domain/time/duration';

function createClock() {
  const events = createNanoEvents();
  const system = { timeZoneId: 'America/New_York' };
  const clock = new IosClock({
    lifecycle: { subscribe: (listener) => events.on('lifecycle', listener) },
    nativeModule: {
      addListener: (event, listener) => events.on(event, listener),
      getTimeZoneId: () => system.timeZoneId,
      getUtcOffsetMin: (timeZoneId, at) => createTimeZone(timeZoneId).getUtcOffsetMin(at),
    },
  });
  const firings = [];
  const scheduleTimer = (at) =>
    clock.scheduleAt(at, () => firings.push({ at, firedAt: clock.now() }));
  return { clock, events, system, firings, scheduleTimer };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

it('fires a timer in the past, but not synchronously', () => {
  const { firings, scheduleTimer } = createClock();

  scheduleTimer(-1);
  const synchronousCount = firings.length;
  jest.advanceTimersByTime(0);

  expect([synchronousCount, firings.length]).toEqual([0, 1]);
});

it('fires a timer a year ahead on time', () => {
  const { firings, scheduleTimer } = createClock();

  scheduleTimer(365 * DAY_MS);
  jest.runAllTimers();

  expect(firings).toEqual([{ at: 365 * DAY_MS, firedAt: 365 * DAY_MS }]);
});

it('does not fire early when the wall clock is set back', () => {
  const { firings, scheduleTimer } = createClock();
  scheduleTimer(HOUR_MS);

  jest.setSystemTime(-HOUR_MS);
  jest.runAllTimers();

  expect(firings).toEqual([{ at: HOUR_MS, firedAt: HOUR_MS }]);
});

it('does not fire late when the wall clock is set forward', () => {
  const { events, firings, scheduleTimer } = createClock();
  scheduleTimer(2 * HOUR_MS);

  jest.setSystemTime(HOUR_MS);
  events.emit('onClockChange');
  jest.runAllTimers();

  expect(firings).toEqual([{ at: 2 * HOUR_MS, firedAt: 2 * HOUR_MS }]);
});

it('fires overdue timers in order as soon as a suspension ends', () => {
  const { events, firings, scheduleTimer } = createClock();
  [3 * HOUR_MS, HOUR_MS, 9 * HOUR_MS, 2 * HOUR_MS].forEach(scheduleTimer);

  jest.setSystemTime(8 * HOUR_MS);
  events.emit('lifecycle', true);
  jest.advanceTimersByTime(10);

  expect(firings.map(({ at }) => at)).toEqual([HOUR_MS, 2 * HOUR_MS, 3 * HOUR_MS]);
});

it('cancels one timer and keeps the others', () => {
  const { firings, scheduleTimer } = createClock();
  const [cancelFirst, , cancelThird] = [1000, 2000, 3000].map(scheduleTimer);

  cancelFirst();
  cancelThird();
  jest.runAllTimers();

  expect(firings).toEqual([{ at: 2000, firedAt: 2000 }]);
});

it('keeps running after a callback throws', () => {
  const { clock, firings, scheduleTimer } = createClock();
  clock.scheduleAt(1000, () => {
    throw new Error('Callback failed.');
  });
  scheduleTimer(2000);

  expect(() => jest.advanceTimersByTime(1000)).toThrow('Callback failed.');
  jest.runAllTimers();

  expect(firings).toHaveLength(1);
});

it('follows a change of time zone without altering the zone that it returned before', () => {
  const { clock, system } = createClock();
  const previousZone = clock.getTimeZone();

  system.timeZoneId = 'Asia/Kolkata';

  expect([previousZone.getUtcOffsetMin(0), clock.getTimeZone().getUtcOffsetMin(0)]).toEqual([
    -300, 330,
  ]);
});
