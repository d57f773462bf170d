import { createContext } from 'react';

import { useRequiredContext } from './use-required-context';
import type { Formatter } from '../domain/format/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** Returns the formatter for the phone's locale and zone, and the chosen temperature unit. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
