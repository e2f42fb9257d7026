import WandIcon from '@material-symbols/svg-400/rounded/wand_stars.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AiReviewKind, AiSubject } from '@/domain/ai-comment';
import type { DateRange } from '@/domain/calendar-date';
import { SPACING } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';
import { AiCommentBody } from './AiCommentBody';
import { AiHeader } from './AiHeader';
import { useAiComment } from './use-ai-comment';

type AiReviewCardProps = {
  kind: AiReviewKind;
  /** The whole calendar period, including its days after today. */
  range: DateRange;
};

export function AiReviewCard({ kind, range }: AiReviewCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AiReview key={`${kind}/${range.from}`} subject={{ kind, range, goalId: '' }} />
    </Card>
  );
}

function AiReview({ subject }: { subject: AiSubject }): ReactElement {
  const { t } = useTranslation();
  const state = useAiComment(subject);
  const { availability, isIdle, requestComment } = state;

  return (
    <>
      <AiHeader title={t('ai.reviewTitle')} state={state} />
      <AiCommentBody state={state} />
      {isIdle && <Text color="textSecondary">{t(`ai.introduction.${availability}`)}</Text>}
      {isIdle && availability !== 'noData' && (
        <Button
          label={t(`ai.action.${availability}`)}
          variant="secondary"
          icon={availability === 'available' ? WandIcon : undefined}
          onPress={requestComment}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  button: { marginTop: SPACING.xs },
});
