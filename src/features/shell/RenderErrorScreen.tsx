import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '../../state/use-services';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';

/** The services run outside React, so a night continues behind this screen. */
export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { errorReporter } = useServices();
  useEffect(() => errorReporter.reportError('render_failed', error), [errorReporter, error]);

  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="This screen couldn’t be shown. Your data and your alarm are not affected."
        onRetry={retry}
      />
    </Screen>
  );
}
