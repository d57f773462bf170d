import type { ReactNode } from 'react';

import { useRuntime } from '../../state/use-runtime';
import { ErrorState } from '../../ui/ErrorState';
import { Screen } from '../../ui/Screen';

const DISK_FULL_TEXT = {
  title: 'Your iPhone’s storage is full',
  message: 'Nothing was lost. Free up some space in Settings › General › iPhone Storage.',
};

const FAILURE_TEXT = {
  title: 'Sleep Home couldn’t open',
  message:
    'Your nights and recipes are unchanged. Try again, and update the app if this keeps happening.',
};

export function LaunchFailureScreen({ isDiskFull }: { isDiskFull: boolean }): ReactNode {
  const runtime = useRuntime();
  return (
    <Screen>
      <ErrorState
        {...(isDiskFull ? DISK_FULL_TEXT : FAILURE_TEXT)}
        onRetry={() => runtime.launch()}
      />
    </Screen>
  );
}
