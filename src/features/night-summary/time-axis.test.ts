import { createTimeAxis } from './time-axis';
import { createTimeZone } from '../../../dev/fakes/time-zone';
import { createFormatter } from '../../../dev/testing/format-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';

function listLabelTexts(startTime, endTime, formatter = createFormatter()) {
  const interval = { startAt: parseTime(startTime), endAt: parseTime(endTime) };
  const { labels } = createTimeAxis(interval, 353, formatter);
  return labels.sort((first, second) => first.x - second.x).map(({ text }) => text);
}

describe('createTimeAxis', () => {
  it('labels both ends and every second hour that fits between them', () => {
    expect(listLabelTexts('22:52', '06:41')).toEqual(['10:52', '1 AM', '3 AM', '5 AM', '6:41']);
  });

  it('labels only the ends of a nap within one hour', () => {
    expect(listLabelTexts('14:05', '14:40')).toEqual(['2:05', '2:40']);
  });

  it('uses whole local hours in a zone with a half-hour offset', () => {
    const locale = { ...createFormatter().options.locale, uses24HourClock: true };
    const formatter = createFormatter({ locale, timeZone: createTimeZone('Asia/Kolkata') });

    expect(listLabelTexts('12:00', '15:00', formatter)).toEqual(['22:30', '00:00', '01:30']);
  });
});
