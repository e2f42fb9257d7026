import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { isApiError } from '@/api/api-error';
import { findAiComment, hasBlockInRange } from '@/database/ai-comments';
import type { AiComment, AiSubject } from '@/domain/ai-comment';
import { useSessionStatus } from '@/shared/account/use-session-status';
import { useLanguage } from '@/shared/i18n/use-language';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { AI_REQUEST_TABLES } from '@/stores/ai-store';
import { useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { useDatabaseQuery } from '@/stores/use-database-query';

/** What stands between the user and a new comment, if anything. */
export type AiAvailability = 'locked' | 'noData' | 'signedOut' | 'available';

export type AiCommentState = {
  /** Undefined while the cache is being read, and null when it has none. */
  comment: AiComment | null | undefined;
  isOutdated: boolean;
  availability: AiAvailability;
  isGenerating: boolean;
  /** There is no comment, no request under way, and no error other than a used-up quota. */
  isIdle: boolean;
  error: unknown;
  /** Leads through the paywall, the sign-in and the consent as needed. */
  requestComment(): void;
  /** Not null while the consent sheet is due. */
  consent: { onAgree(providerName: string): void; onClose(): void } | null;
};

/** The caller remounts for another `subject`, so that no comment or error shows under the wrong period. */
export function useAiComment(subject: AiSubject): AiCommentState {
  const { aiStore, sessionStore, settingsStore } = useStores();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const language = useLanguage();
  const today = useToday();
  const sessionStatus = useSessionStatus();
  const { hasAccess, requireAccess } = useFeatureAccess('aiComment');
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  const cacheQuery = useDatabaseQuery({
    key: ['aiComment', subject, today],
    tables: ['aiComments', 'blocks'],
    enabled: isFocused,
    read: async (database) => ({
      comment: await findAiComment(database, subject),
      hasData: await hasBlockInRange(database, {
        from: subject.range.from,
        to: subject.range.to < today ? subject.range.to : today,
      }),
    }),
  });
  const comment = cacheQuery.isError ? null : cacheQuery.data?.comment;

  // Evaluates two whole periods, so it runs only when there is a comment to compare.
  const requestQuery = useDatabaseQuery({
    key: ['aiRequest', subject, today],
    tables: AI_REQUEST_TABLES,
    enabled: isFocused && Boolean(comment),
    read: async () => JSON.stringify(await aiStore.getState().readRequest(subject)),
  });

  const mutationKey = ['generateComment', subject];
  const generation = useMutation({
    mutationKey,
    async mutationFn(agreedProviderName: string | null) {
      if (agreedProviderName !== null) await aiStore.getState().grantConsent(agreedProviderName);
      return aiStore.getState().generateComment(subject, language);
    },
    onSuccess: (result) => setIsAskingConsent(result === 'needsConsent'),
  });
  const { error } = generation;
  // Also counts a request that an earlier mount started.
  const isGenerating = useIsMutating({ mutationKey }) > 0;

  function continueRequest(): void {
    if (cacheQuery.data?.hasData === false) return;
    if (sessionStore.getState().status !== 'signedIn') {
      generation.reset();
      navigation.navigate('SignIn');
    } else if (settingsStore.getState().settings.hasAiConsent) {
      generation.mutate(null);
    } else {
      setIsAskingConsent(true);
    }
  }

  function agreeAndGenerate(providerName: string): void {
    setIsAskingConsent(false);
    generation.mutate(providerName);
  }

  function getAvailability(): AiAvailability {
    if (!hasAccess) return 'locked';
    if (cacheQuery.data?.hasData === false) return 'noData';
    return sessionStatus === 'signedIn' ? 'available' : 'signedOut';
  }

  return {
    comment,
    isOutdated: requestQuery.isSuccess && !requestQuery.isPlaceholderData && requestQuery.data !== comment?.requestJson,
    availability: getAvailability(),
    isGenerating,
    isIdle: comment === null && !isGenerating && (error === null || isApiError(error, 'ai_quota_exceeded')),
    error,
    requestComment: () => requireAccess(continueRequest),
    consent: isAskingConsent ? { onAgree: agreeAndGenerate, onClose: () => setIsAskingConsent(false) } : null,
  };
}
