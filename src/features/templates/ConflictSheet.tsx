import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupBlocksByDate } from '@/domain/block';
import type { CopyConflicts, CopyTarget } from '@/domain/block-copy';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { ColorDot } from '@/shared/ui/ColorDot';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

type ConflictSheetProps = {
  dates: readonly string[];
  conflicts: CopyConflicts;
  /** Receives null when the user cancels. */
  onResolve: (target: CopyTarget | null) => void;
};

/** Lists what a copy to `dates` would replace: each block for one date, and each date's titles for several. */
export function ConflictSheet({ dates, conflicts, onResolve }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const { getCategoryColor } = useCategoryLookup();
  const { blocks, splitBlock } = conflicts;
  const freeDates = dates.filter((date) => !conflicts.dates.includes(date));
  const conflictDateCount = conflicts.dates.length;
  // An overnight copy to one date can overlap blocks of the next.
  const isSingleDate = dates.length === 1 && blocks.every(({ date }) => date === dates[0]);

  const message = isSingleDate
    ? t('templates.conflict.singleMessage', { count: blocks.length, date: formatDate(dates[0]!) })
    : t(freeDates.length > 0 ? 'templates.conflict.someDatesMessage' : 'templates.conflict.allDatesMessage', {
        conflictCount: conflictDateCount,
        dateCount: dates.length,
      });
  const rows = isSingleDate
    ? blocks.map((block) => (
        <ListRow
          key={block.id}
          leading={<ColorDot color={getCategoryColor(block.categoryId)} />}
          title={block.title}
          value={formatTimeRange(block)}
          style={styles.row}
        />
      ))
    : Object.entries(groupBlocksByDate(blocks)).map(([date, dateBlocks]) => (
        <ListRow
          key={date}
          title={formatDate(date)}
          subtitle={[...new Set(dateBlocks.map(({ title }) => title))].join(t('templates.conflict.titleSeparator'))}
          isStrong
        />
      ));

  return (
    <Sheet
      title={t('templates.conflict.title')}
      header={
        <Text role="heading" variant="heading" style={styles.heading}>
          {t('templates.conflict.title')}
        </Text>
      }
      onClose={() => onResolve(null)}
      footer={
        <>
          <Button
            label={t('templates.conflict.replace')}
            variant="danger"
            onPress={() => onResolve({ dates, replaced: blocks })}
          />
          {freeDates.length > 0 && (
            <Button
              label={t('templates.conflict.skip', { count: conflictDateCount })}
              variant="secondary"
              onPress={() => onResolve({ dates: freeDates, replaced: [] })}
            />
          )}
          <Button label={t('common.cancel')} variant="neutral" onPress={() => onResolve(null)} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {splitBlock && <Banner message={t('templates.conflict.overnight', { title: splitBlock.title })} />}
      {/* No row is a control, so the list itself takes focus for scrolling by keyboard. */}
      <View tabIndex={0}>
        <RowGroup>{rows}</RowGroup>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: { minHeight: MIN_TOUCH_SIZE },
});
