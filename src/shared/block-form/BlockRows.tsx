import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import NotificationIcon from '@material-symbols/svg-400/rounded/notifications.svg';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BlockContent } from '@/domain/block';
import { getDuration, type MinuteRange } from '@/domain/minute-range';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { getNotifyOffsetLabel } from './notify-offset-label';

type BlockRowProps<Content> = {
  block: Content;
  badge?: string;
  note?: string;
  /** Shown in place of the block's own range, for one part of an overnight pair. */
  range?: MinuteRange;
  onPress: (block: Content) => void;
};

function UnmemoizedBlockRow<Content extends BlockContent>({
  block,
  badge,
  note,
  range = block,
  onPress,
}: BlockRowProps<Content>): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { getCategoryColor, getCategoryName } = useCategoryLookup();
  const categoryName = getCategoryName(block.categoryId);
  const details = [formatTimeRange(range), categoryName !== block.title && categoryName, note]
    .filter(Boolean)
    .join(' · ');
  const notificationText =
    block.notifyOffset === null
      ? undefined
      : `${t('common.notifyOffset.title')}: ${getNotifyOffsetLabel(block.notifyOffset, t)}`;

  return (
    <Touchable accessibilityValue={{ text: notificationText }} onPress={() => onPress(block)} style={styles.row}>
      <View style={[styles.colorBar, { backgroundColor: getCategoryColor(block.categoryId) }]} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {block.title}
          </Text>
          {badge && <Badge label={badge} />}
          {notificationText && <Icon source={NotificationIcon} size={15} color="textSecondary" />}
        </View>
        <Text variant="caption" color="textSecondary" isTabular>
          {details}
        </Text>
      </View>
    </Touchable>
  );
}

// `memo` drops the type parameter.
export const BlockRow = memo(UnmemoizedBlockRow) as typeof UnmemoizedBlockRow;

type GapRowProps = { gap: MinuteRange; label: string; onPress: (gap: MinuteRange) => void };

export function GapRow({ gap, label, onPress }: GapRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTimeRange } = useFormatters();

  return (
    <Touchable accessibilityHint={t('day.addBlock')} onPress={() => onPress(gap)} style={styles.row}>
      <Icon source={AddIcon} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" isTabular style={styles.texts}>
        {formatTimeRange(gap)} · {label} {formatDuration(getDuration(gap))}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  colorBar: { alignSelf: 'stretch', width: 4, marginVertical: 2, borderRadius: RADIUS.pill },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm - 2 },
  title: { flexShrink: 1 },
});
