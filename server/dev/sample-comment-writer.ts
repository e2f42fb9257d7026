import type { CommentWriter } from '../src/ai/comment-writer.ts';
import { summarizePeriod, type PeriodSummary } from '../src/ai/period-summary.ts';

function composeEnglishSentences({ categories: [category], goals: [goal], unrecorded }: PeriodSummary) {
  const change = category?.changePerDay;
  return [
    category ? `${category.name} took the most time, at ${category.total}.` : 'Nothing is recorded yet.',
    change && `That is ${change.amount} ${change.direction} a day than in the period before.`,
    goal && `You met your ${goal.category} goal on ${goal.metCount} of ${goal.applicableCount} ${goal.countUnit}s.`,
    goal?.mostMissedWeekday && `${goal.mostMissedWeekday} was the hardest day, so plan that block first.`,
    unrecorded && `${unrecorded.total} went unrecorded.`,
    '(Sample comment)',
  ];
}

function composeJapaneseSentences({ categories: [category], goals: [goal], unrecorded }: PeriodSummary) {
  const change = category?.changePerDay;
  const unit = goal?.countUnit === 'week' ? '週' : '日';
  return [
    category ? `最も長かったのは「${category.name}」で、${category.total}でした。` : 'まだ記録がありません。',
    change && `前の期間より1日あたり${change.amount}${change.direction === 'more' ? '増え' : '減り'}ました。`,
    goal && `「${goal.category}」の目標の達成は、${goal.applicableCount}${unit}中${goal.metCount}${unit}です。`,
    goal?.mostMissedWeekday && `${goal.mostMissedWeekday}に未達が多いので、先に予定を入れておきましょう。`,
    unrecorded && `未記録の時間は${unrecorded.total}でした。`,
    '（サンプルコメント）',
  ];
}

/** Replaces the language model with fixed sentences that quote the request's figures. */
export const writeSampleComment: CommentWriter = (request, language) => {
  const summary = summarizePeriod(request, language);
  const sentences = language === 'ja' ? composeJapaneseSentences(summary) : composeEnglishSentences(summary);
  return Promise.resolve(sentences.filter(Boolean).join(language === 'ja' ? '' : ' '));
};
