import type { ServiceContext } from './service-context';
import { Formatter } from '../domain/format/formatter';

export type FormatterDependencies = Pick<ServiceContext, 'clock' | 'phoneSystem' | 'settings'>;

/** Creates a formatter for the phone's current locale and zone, which can change at any time. */
export function createPhoneFormatter({
  clock,
  phoneSystem,
  settings,
}: FormatterDependencies): Formatter {
  return new Formatter({
    locale: phoneSystem.getLocale(),
    timeZone: clock.getTimeZone(),
    tempUnit: settings.getSettings().tempUnit,
  });
}
