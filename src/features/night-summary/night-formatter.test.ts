import { createNightFormatter } from './night-formatter';
import { createTimeZone } from '../../../dev/fakes/time-zone';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { createNight } from '../../../dev/testing/sleep-fixtures';

const tokyoFormatter = createFormatter({ timeZone: createTimeZone('Asia/Tokyo') });
const daylightSavingNight = createNight({
  startAt: Date.parse('2027-03-13T23:00-05:00'),
  endAt: Date.parse('2027-03-14T07:00-04:00'),
  endUtcOffsetMin: -240,
});

describe('createNightFormatter', () => {
  it('keeps the times of a night after the phone has travelled', () => {
    const formatter = createNightFormatter(daylightSavingNight, tokyoFormatter);

    expect(formatter.formatTimeRange(daylightSavingNight)).toBe('11:00 PM–7:00 AM');
  });

  it('changes the offset when the clocks changed', () => {
    const formatter = createNightFormatter(daylightSavingNight, createFormatter());

    const times = ['06:59', '07:00'].map((time) =>
      formatter.formatTime(Date.parse(`2027-03-14T${time}Z`)),
    );

    expect(times).toEqual(['1:59 AM', '3:00 AM']);
  });

  it('ignores a clock change that only the current zone had', () => {
    const night = { ...daylightSavingNight, endUtcOffsetMin: -300 };

    const formatter = createNightFormatter(night, createFormatter());

    expect(formatter.formatTime(Date.parse('2027-03-14T09:00Z'))).toBe('4:00 AM');
  });
});
