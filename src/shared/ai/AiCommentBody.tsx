import HistoryIcon from '@material-symbols/svg-400/rounded/history.svg';
import ReportIcon from '@material-symbols/svg-400/rounded/thumb_down.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { AiComment } from '@/domain/ai-comment';
import { useFormatTimestamp } from '@/shared/account/use-format-timestamp';
import { useSessionStatus } from '@/shared/account/use-session-status';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { AiConsentSheet } from './AiConsentSheet';
import { AiErrorBanner } from './AiErrorBanner';
import { AiReportSheet } from './AiReportSheet';
import type { AiCommentState } from './use-ai-comment';

/** The progress or the error of a request, above the cached comment, which stays readable meanwhile. */
export function AiCommentBody({ state }: { state: AiCommentState }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { comment, isOutdated, isGenerating, error, requestComment, consent } = state;

  return (
    <>
      {isGenerating && (
        <View aria-live="polite" style={styles.row}>
          <ActivityIndicator color={colors.accent} aria-hidden />
          <Text color="textSecondary" style={styles.fill}>
            {t('ai.generating')}
          </Text>
        </View>
      )}
      {error !== null && <AiErrorBanner error={error} onRetry={requestComment} />}
      {comment && <CachedComment comment={comment} isOutdated={isOutdated} />}
      {consent && <AiConsentSheet {...consent} />}
    </>
  );
}

function CachedComment({ comment, isOutdated }: { comment: AiComment; isOutdated: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatTimestamp = useFormatTimestamp();
  const canReport = useSessionStatus() === 'signedIn';
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      <Text selectable style={styles.comment}>
        {comment.text}
      </Text>
      <View style={styles.row}>
        {isOutdated && <Icon source={HistoryIcon} size={16} color="warning" />}
        <Text variant="caption" color={isOutdated ? 'warning' : 'textSecondary'} style={styles.fill}>
          {isOutdated ? t('ai.outdated') : t('ai.writtenAt', { time: formatTimestamp(comment.createdAt) })}
        </Text>
        {canReport && (
          <IconButton
            icon={ReportIcon}
            size={18}
            color="textSecondary"
            label={t('ai.report.title')}
            onPress={() => setIsReporting(true)}
            style={styles.reportButton}
          />
        )}
      </View>
      {isReporting && <AiReportSheet comment={comment} onClose={() => setIsReporting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  comment: { lineHeight: 23 },
  reportButton: { margin: -SPACING.md, marginLeft: 0 },
});
