import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '@/shared/i18n/error-message';
import { useStores } from '@/stores/stores-context';

export type Submission = {
  /** Ignored while an earlier call is still running, so a double tap saves once. */
  submit: () => void;
  errorMessage: string | null;
  clearError: () => void;
};

/** Runs a form's `save` with haptic feedback, and keeps its rejection as a message for the form to show. */
export function useSubmit(save: () => Promise<void>): Submission {
  const { t } = useTranslation();
  const { haptics } = useStores().services;
  const isRunning = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runSave(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await save();
      haptics.trigger('success');
    } catch (error) {
      setErrorMessage(getErrorMessage(error, t));
      haptics.trigger('error');
    } finally {
      isRunning.current = false;
    }
  }

  const clearError = useCallback(() => setErrorMessage(null), []);
  return { submit: () => void runSave(), errorMessage, clearError };
}
