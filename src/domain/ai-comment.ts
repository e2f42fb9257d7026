export type AiCommentKind = 'daily' | 'weekly' | 'monthly' | 'yearly' | 'bottleneck';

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
