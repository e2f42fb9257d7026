import { createStore, type StoreApi } from 'zustand/vanilla';
import { buildAiRequest, type AiRequest } from '@/api/ai-request';
import { deleteAiComment, findAiComment } from '@/database/ai-comments';
import { listCategories } from '@/database/categories';
import { listGoalRevisions } from '@/database/goals';
import { insertRows } from '@/database/insert-rows';
import { readReportPeriod, REPORT_TABLES } from '@/database/reports';
import type { TableName } from '@/database/schema';
import { REPORT_LEVEL_BY_KIND, type AiComment, type AiReportReason, type AiSubject } from '@/domain/ai-comment';
import { listLatestGoals } from '@/domain/goal';
import { listGoalHistories, listGoalOutcomes } from '@/domain/goal-history';
import type { Language } from '@/domain/language';
import { getReportRange, stepReportDate } from '@/domain/report-period';
import { RuleError } from '@/domain/rule-error';
import { createId } from './create-id';
import type { OnlineDependencies } from './online-dependencies';
import { assertFeatureAccess } from './store-dependencies';

export type AiState = {
  /** The request that `generateComment` would send now. */
  readRequest(subject: AiSubject): Promise<AiRequest>;
  getProviderName(): Promise<string>;
  grantConsent(providerName: string): Promise<void>;
  /**
   * Replaces the subject's cached comment. A failure keeps it. `needsConsent` means that nothing was sent, because the
   * user has not agreed to the server's current provider.
   */
  generateComment(subject: AiSubject, language: Language): Promise<'generated' | 'needsConsent'>;
  /** Sends the comment to the operator, then deletes it from this device. */
  reportComment(comment: AiComment, reason: AiReportReason): Promise<void>;
};

export type AiStore = StoreApi<AiState>;

/** The tables that `readRequest` depends on. */
export const AI_REQUEST_TABLES: readonly TableName[] = [...REPORT_TABLES, 'categories'];

export function createAiStore(dependencies: OnlineDependencies): AiStore {
  const { api, services, clockStore, databaseStore, settingsStore, subscriptionStore } = dependencies;
  const { database, write } = databaseStore.getState();

  async function readRequest(subject: AiSubject): Promise<AiRequest> {
    const { today, dayStartHour } = clockStore.getState();
    const { days } = await readReportPeriod(database, subject.range, today);
    const input = { subject, days, dayStartHour, categories: await listCategories(database) };

    if (subject.kind === 'bottleneck') {
      const goal = listLatestGoals(await listGoalRevisions(database)).find(({ id }) => id === subject.goalId);
      if (!goal) throw new RuleError({ code: 'notFound' });
      const goalHistories = [{ goal, outcomes: listGoalOutcomes(goal, days, today) }];
      return buildAiRequest({ ...input, previousDays: [], goalHistories });
    }
    const level = REPORT_LEVEL_BY_KIND[subject.kind];
    const previousRange = getReportRange(level, stepReportDate(level, subject.range.from, -1));
    const previousDays = (await readReportPeriod(database, previousRange, today)).days;
    return buildAiRequest({ ...input, previousDays, goalHistories: listGoalHistories(days, today) });
  }

  async function getProviderName(): Promise<string> {
    return (await api.getAiProvider()).name;
  }

  return createStore<AiState>(() => ({
    readRequest,
    getProviderName,

    grantConsent: (providerName) =>
      settingsStore.getState().updateSettings({ hasAiConsent: true, aiConsentProviderName: providerName }),

    async generateComment(subject, language) {
      assertFeatureAccess('aiComment', dependencies);
      const { hasAiConsent, aiConsentProviderName } = settingsStore.getState().settings;
      if (!hasAiConsent || aiConsentProviderName !== (await getProviderName())) return 'needsConsent';
      const request = await readRequest(subject);
      const { text } = await subscriptionStore
        .getState()
        .sendPremiumRequest(() => api.generateComment(request, language));
      const comment = {
        id: createId(),
        kind: subject.kind,
        periodKey: request.periodKey,
        goalId: subject.goalId,
        text,
        requestJson: JSON.stringify(request),
        createdAt: services.clock.getNow().getTime(),
      };
      await write(['aiComments'], async (transaction) => {
        const cachedComment = await findAiComment(transaction, subject);
        if (cachedComment) await deleteAiComment(transaction, cachedComment.id);
        await insertRows(transaction, 'aiComments', [comment]);
      });
      return 'generated';
    },

    async reportComment({ id, kind, text }, reason) {
      await api.reportComment({ kind, text, reason });
      await write(['aiComments'], (transaction) => deleteAiComment(transaction, id));
    },
  }));
}
