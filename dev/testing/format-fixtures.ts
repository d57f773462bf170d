import { TEST_TIME_ZONE } from './test-phone';
import { Formatter, type FormatterOptions } from '../../src/domain/format/formatter';
import type { Locale } from '../../src/domain/settings/locale';

const US_LOCALE: Locale = {
  languageTag: 'en-US',
  uses24HourClock: false,
  decimalSeparator: '.',
  firstWeekday: 7,
  temperatureUnit: 'F',
};

export function createFormatter(overrides: Partial<FormatterOptions> = {}): Formatter {
  return new Formatter({
    locale: US_LOCALE,
    timeZone: TEST_TIME_ZONE,
    tempUnit: 'C',
    ...overrides,
  });
}
