import type { ReactElement } from 'react';
import type { AiCommentKind } from '@/domain/ai-comment';
import type { DateRange } from '@/domain/calendar-date';

type AiReviewCardProps = {
  kind: Exclude<AiCommentKind, 'bottleneck'>;
  /** The whole calendar period, including its days after today. */
  range: DateRange;
};

export function AiReviewCard(_props: AiReviewCardProps): ReactElement | null {
  return null;
}
