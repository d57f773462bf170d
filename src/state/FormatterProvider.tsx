import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

import { FormatterContext } from './use-formatter';
import { useServices } from './use-services';
import { useSettings } from './use-settings';
import { Formatter, type FormatterOptions } from '../domain/format/formatter';
import type { Services } from '../services/create-services';

/** Reads the locale and zone again on each return to the foreground, such as after a flight. */
export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { tempUnit } = useSettings();
  const [region, setRegion] = useState(() => readRegion(services));
  const formatter = useMemo(() => new Formatter({ ...region, tempUnit }), [region, tempUnit]);

  useEffect(
    () =>
      services.lifecycle.subscribe((isForeground) => {
        if (isForeground) setRegion(readRegion(services));
      }),
    [services],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

function readRegion({ phoneSystem, clock }: Services): Omit<FormatterOptions, 'tempUnit'> {
  return { locale: phoneSystem.getLocale(), timeZone: clock.getTimeZone() };
}
