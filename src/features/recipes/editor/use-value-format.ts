import type { ValueFormat } from '../../../domain/recipes/recipe-draft';
import { useFormatter } from '../../../state/use-formatter';

export function useValueFormat(): ValueFormat {
  const { tempUnit, locale } = useFormatter().options;
  return { tempUnit, decimalSeparator: locale.decimalSeparator };
}
