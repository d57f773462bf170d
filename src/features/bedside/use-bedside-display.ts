import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../../state/use-services';

/**
 * The bedside screen and those that open over it. At normal brightness they would dazzle, and the
 * phone would lock under one that is left open, which stops the recipes and the sunrise.
 */
const BEDSIDE_PATHS = ['/bedside', '/sound', '/alarm', '/ringing'];

/** Keeps the display awake and dim while the app shows the bedside screen in the foreground. */
export function useBedsideDisplay(): void {
  const { errorReporter, lifecycle, phoneSystem } = useServices();
  const isAtBedside = BEDSIDE_PATHS.includes(usePathname());

  useEffect(() => {
    if (!isAtBedside) return;
    const setEnabled = (isEnabled: boolean): void => {
      void phoneSystem.setBedsideDisplay(isEnabled).then((result) => {
        if (result.isErr()) errorReporter.reportError('bedside_display_failed', result.error);
      });
    };
    setEnabled(lifecycle.isForeground());
    const unsubscribe = lifecycle.subscribe(setEnabled);
    return () => {
      unsubscribe();
      setEnabled(false);
    };
  }, [isAtBedside, errorReporter, lifecycle, phoneSystem]);
}
