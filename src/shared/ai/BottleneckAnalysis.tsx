import LockIcon from '@material-symbols/svg-400/rounded/lock.svg';
import WandIcon from '@material-symbols/svg-400/rounded/wand_stars.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRecentRange } from '@/domain/report-period';
import { SPACING } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { Divider } from '@/shared/ui/Divider';
import { Text } from '@/shared/ui/Text';
import { useToday } from '@/stores/hooks';
import { AiCommentBody } from './AiCommentBody';
import { AiHeader } from './AiHeader';
import { useAiComment } from './use-ai-comment';

/** Draws no card of its own. */
export function BottleneckAnalysis({ goalId }: { goalId: string }): ReactElement {
  const { t } = useTranslation();
  const state = useAiComment({ kind: 'bottleneck', range: getRecentRange(useToday()), goalId });
  const { comment, availability, isGenerating, isIdle, requestComment } = state;

  return (
    <View style={styles.container}>
      {(comment || isGenerating) && (
        <View>
          <Divider />
          <AiHeader title={t('ai.analysisTitle')} state={state} />
        </View>
      )}
      <AiCommentBody state={state} />
      {isIdle && (
        <Button
          label={t('ai.analyze')}
          variant="secondary"
          icon={availability === 'locked' ? LockIcon : WandIcon}
          isDisabled={availability === 'noData'}
          onPress={requestComment}
        />
      )}
      {isIdle && availability !== 'available' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t(`ai.analysisHint.${availability}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
