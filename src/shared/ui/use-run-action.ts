import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/shared/i18n/error-message';
import { useStores } from '@/stores/stores-context';

/** Returns a function that starts a store action outside a form, and shows its rejection as a toast. */
export function useRunAction(): (action: () => Promise<unknown>) => void {
  const { t } = useTranslation();
  const { toastStore } = useStores();

  return useCallback(
    (action) => {
      action().catch((error: unknown) => {
        toastStore.getState().showToast({ message: getErrorMessage(error, t), isError: true });
      });
    },
    [t, toastStore],
  );
}
