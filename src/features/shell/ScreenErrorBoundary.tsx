import { useNavigation } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useServices } from '../../state/use-services';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';
import { Toolbar } from '../../ui/Toolbar';

/** Each screen has its own, so that the navigator survives and can still show a ringing alarm. */
export function ScreenErrorBoundary({ children }: PropsWithChildren): ReactNode {
  const { errorReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={RenderErrorScreen}
      onError={(error) => errorReporter.reportError('render_failed', error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  // `router` still holds the previous state while a newly pushed screen first renders.
  const navigation = useNavigation();
  return (
    <Screen toolbar={navigation.canGoBack() && <Toolbar />}>
      <ErrorState
        title="Something went wrong"
        message="This screen couldn’t be shown. Your data and your alarm are not affected."
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
