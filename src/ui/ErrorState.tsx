import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { PressHandler } from './use-single-press';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: PressHandler;
}

export function ErrorState({
  title,
  message = 'Your data is safe on this iPhone.',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState artwork="empty-devices" title={title} message={message}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
