import WarningIcon from '@material-symbols/svg-400/rounded/warning.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { GoalRule } from '@/domain/goal';
import type { GoalConflict } from '@/domain/goal-conflict';
import { useGoalFormatters } from '@/shared/goals/use-goal-formatters';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/shared/theme/tokens';
import { useIsShortScreen } from '@/shared/theme/use-is-short-screen';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/use-announcement';

/** Two lines each for the sentence and the note, so that a changing text does not move the slider above it. */
const TEXT_HEIGHT = 2 * TYPOGRAPHY.bodyStrong.lineHeight + 2 * TYPOGRAPHY.caption.lineHeight;
const PADDING = SPACING.sm;
const GAP = 2;

type GoalDraftSummaryProps = { rule: GoalRule; conflict: GoalConflict | undefined; note: string };

/** The draft as a sentence, above `conflict` if there is one and otherwise `note`. */
export function GoalDraftSummary({ rule, conflict, note }: GoalDraftSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const { formatDuration } = useFormatters();
  const { formatSentence } = useGoalFormatters();

  function formatConflict(conflict: GoalConflict): string {
    switch (conflict.kind) {
      case 'minAboveMax':
        return t('goals.conflicts.minAboveMax', {
          min: formatDuration(conflict.minMinutes),
          max: formatDuration(conflict.maxMinutes),
        });
      case 'weeklyAboveMax':
        return t('goals.conflicts.weeklyAboveMax', {
          weekly: formatDuration(conflict.weeklyMinutes),
          allowed: formatDuration(conflict.allowedMinutes),
        });
      case 'minimumsAboveDay':
        return t('goals.conflicts.minimumsAboveDay', { total: formatDuration(conflict.totalMinutes) });
      case 'duplicate':
        return t('goals.conflicts.duplicate');
    }
  }

  useAnnouncement(rule.days === 0 ? t('common.errors.weekdayRequired') : conflict && formatConflict(conflict));

  // The sheet fills a short screen, where the footer's height does not move the content.
  const minHeight = isShortScreen ? undefined : TEXT_HEIGHT * fontScale + GAP + 2 * PADDING;
  return (
    <View style={[styles.box, { minHeight, backgroundColor: colors.field }]}>
      {rule.days === 0 ? (
        <Text role="alert" variant="bodyStrong" color="danger">
          {t('common.errors.weekdayRequired')}
        </Text>
      ) : (
        <>
          <Text variant="bodyStrong">{formatSentence(rule)}</Text>
          <View role={conflict && 'alert'} style={styles.note}>
            {conflict && <Icon source={WarningIcon} size={18} color="warning" />}
            <Text variant="caption" color={conflict ? 'warning' : 'textSecondary'} style={styles.noteText}>
              {conflict ? formatConflict(conflict) : note}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: SPACING.lg,
    paddingVertical: PADDING,
    borderRadius: RADIUS.card,
  },
  note: { flexDirection: 'row', gap: 6 },
  noteText: { flex: 1 },
});
