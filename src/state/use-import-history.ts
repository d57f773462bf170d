import { useServices } from './use-services';
import { formatCount } from '../domain/format/text-format';
import { showErrorToast, showInfoToast, showSuccessToast } from '../ui/toasts';

/** The outcome is also a toast, because the import's card may be scrolled out of view. */
export function useImportHistory(): () => Promise<void> {
  const { healthAccess, historyImporter } = useServices();
  return async () => {
    // iOS prompts only if onboarding skipped this step.
    await healthAccess.requestAccess();
    await historyImporter.importHistory();
    const { status, nightCount } = historyImporter.store.getState();
    if (status === 'failed') showErrorToast('The import didn’t finish');
    if (status !== 'finished') return;
    if (nightCount === 0) showInfoToast('Nothing to import');
    else
      showSuccessToast('Import finished', `${formatCount(nightCount, 'night')} from the past year`);
  };
}
