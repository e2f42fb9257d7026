import type { DateRange } from './calendar-date';
import type { ReportLevel } from './report-period';

export type AiReviewKind = 'daily' | 'weekly' | 'monthly' | 'yearly';
export type AiCommentKind = AiReviewKind | 'bottleneck';

export type AiComment = {
  id: string;
  kind: AiCommentKind;
  periodKey: string;
  /** The goal of a `bottleneck` comment, and the empty string for the other kinds. */
  goalId: string;
  text: string;
  /** The request that produced `text`. The comment is outdated when today's request differs. */
  requestJson: string;
  createdAt: number;
};

/** What a comment is about. */
export type AiSubject = { kind: AiCommentKind; range: DateRange; goalId: string };

export const AI_REPORT_REASONS = ['offensive', 'inaccurate', 'other'] as const;
export type AiReportReason = (typeof AI_REPORT_REASONS)[number];

export const REPORT_LEVEL_BY_KIND: Record<AiReviewKind, ReportLevel> = {
  daily: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};

export function getPeriodKey({ kind, range: { from, to } }: AiSubject): string {
  return { daily: from, weekly: from, monthly: from.slice(0, 7), yearly: from.slice(0, 4), bottleneck: to }[kind];
}
