import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toLogicalMinute } from '@/domain/logical-day';
import { getBlockReminderContent, getReminderContent, type NotifiedBlock } from '@/domain/reminder-content';
import type { ReminderKind } from '@/domain/reminder-settings';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { NotificationCard } from '@/shared/notifications/NotificationCard';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';
import { useDayStartHour } from '@/stores/hooks';
import { createReminderMessages } from './reminder-messages';

const SAMPLE_CLOCK_MINUTE = 540;
const SAMPLE_DURATION_MINUTES = 180;

type NotificationPreviewProps = { kind: ReminderKind; text: string | null; caption: string };

/** The notification with the title and body that the scheduler would give it. */
export function NotificationPreview({ kind, text, caption }: NotificationPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const messages = createReminderMessages(t, useFormatters());
  const startMin = toLogicalMinute(SAMPLE_CLOCK_MINUTE, useDayStartHour());
  const sampleBlock: NotifiedBlock = {
    title: t('reminders.editor.sampleBlockTitle'),
    startMin,
    endMin: startMin + SAMPLE_DURATION_MINUTES,
    notifyOffset: 10,
  };
  const content =
    kind === 'block' ? getBlockReminderContent(sampleBlock, text, messages) : getReminderContent(kind, text, messages);

  return (
    <View
      role="group"
      aria-label={t('reminders.editor.preview')}
      style={[styles.backdrop, { backgroundColor: colors.accentSubtle }]}
    >
      <Text variant="captionStrong" color="accent" align="center" isTabular>
        {caption}
      </Text>
      <NotificationCard {...content} style={styles.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.sheet },
  card: { borderWidth: 0 },
});
