import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BlockContent } from '@/domain/block';
import {
  needsNextDayConsent,
  setEndsNextDay,
  updateContent,
  type BlockDraft,
  type DraftUpdate,
} from '@/domain/block-draft';
import { findNearestFreeRange } from '@/domain/free-range';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Text } from '@/shared/ui/Text';

type DraftStatusProps = {
  draft: BlockDraft;
  occupied: readonly BlockContent[];
  overlapping: BlockContent | undefined;
  errorMessage: string | null;
  summary: string;
  note: ReactNode;
  onChange: (update: DraftUpdate) => void;
};

/** What prevents saving, with its fix, or else a summary. All share one slot, so the sliders above do not move. */
export function DraftStatus({
  draft,
  occupied,
  overlapping,
  errorMessage,
  summary,
  note,
  onChange,
}: DraftStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();

  if (needsNextDayConsent(draft)) {
    const action = {
      label: t('blockEditor.acceptNextDay'),
      onPress: () => onChange((current) => setEndsNextDay(current, true)),
    };
    return <Banner message={t('blockEditor.runsPastDayEnd')} action={action} />;
  }

  if (overlapping) {
    const freeRange = findNearestFreeRange(draft.content, occupied);
    const action = freeRange && {
      label: t('blockEditor.useRange', { range: formatTimeRange(freeRange) }),
      onPress: () => onChange((current) => updateContent(current, freeRange)),
    };
    return <Banner isError message={t('common.errors.overlap', { title: overlapping.title })} action={action} />;
  }

  if (errorMessage) return <Banner isError message={errorMessage} />;

  return (
    <View style={styles.summary}>
      <Text variant="caption" color="textSecondary" align="center" isTabular isCompact>
        {summary}
      </Text>
      {note}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
