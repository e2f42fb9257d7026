import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Preset } from '@/domain/preset';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { ColorDot } from '@/shared/ui/ColorDot';
import { ListRow } from '@/shared/ui/ListRow';
import { useCategories } from '@/stores/hooks';

export function PresetRow({ preset, onPress }: { preset: Preset; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { getCategoryColor, getCategoryName } = useCategoryLookup();
  const { title, categoryId, durationMin, notifyOffset } = preset;
  const isArchived = useCategories().some(({ id, archived }) => id === categoryId && archived);

  const details = [getCategoryName(categoryId)];
  if (isArchived) details.push(t('presets.archived'));
  else if (notifyOffset === 0) details.push(t('presets.notifiesAtStart'));
  else if (notifyOffset !== null) details.push(t('presets.notifiesBefore', { minutes: notifyOffset }));

  return (
    <ListRow
      leading={<ColorDot color={getCategoryColor(categoryId)} size={12} />}
      title={title}
      subtitle={details.join(' · ')}
      value={formatDuration(durationMin)}
      isStrong
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
