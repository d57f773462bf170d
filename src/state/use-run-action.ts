import { useCallback } from 'react';

import { useServices } from './use-services';
import { StorageError } from '../database/storage-error';
import type { ErrorCode } from '../platform/error-reporter';
import { showErrorToast } from '../ui/toasts';

/** Resolves to whether `action` succeeded. Never rejects. */
type RunAction = (
  errorCode: ErrorCode,
  action: () => unknown,
  failureMessage?: string,
) => Promise<boolean>;

/** Returns a function that runs a user's action, and shows and reports its failure. */
export function useRunAction(): RunAction {
  const { errorReporter } = useServices();
  return useCallback(
    async (errorCode, action, failureMessage = 'That didn’t work. Please try again.') => {
      try {
        await action();
        return true;
      } catch (error) {
        // The toast host shows every failed write, and a full disk is no defect to report.
        const isStorageError = error instanceof StorageError;
        if (!isStorageError) showErrorToast(failureMessage);
        if (!isStorageError || error.code !== 'storage_full')
          errorReporter.reportError(errorCode, error);
        return false;
      }
    },
    [errorReporter],
  );
}
