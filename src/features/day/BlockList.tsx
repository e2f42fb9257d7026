import { Fragment, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { NO_BLOCKS, type Block, type BlocksByDate } from '@/domain/block';
import { containsMinute, listGaps, sortByStart, type MinuteRange } from '@/domain/minute-range';
import { findNextPart, findPreviousPart, getWholeRange } from '@/domain/overnight';
import { BlockRow, GapRow } from '@/shared/block-form/BlockRows';
import { TemplateShortcuts } from '@/shared/templates/TemplateShortcuts';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Chip } from '@/shared/ui/Chip';
import { Divider } from '@/shared/ui/Divider';
import { Text } from '@/shared/ui/Text';
import { useStores } from '@/stores/stores-context';
import { useBlockEditor } from './use-block-editor';

/** The day's blocks and gaps. Today's list starts at the current one, and those already past follow. */
export function BlockList({ date, blocksByDate }: { date: string; blocksByDate: BlocksByDate }): ReactElement {
  const { t } = useTranslation();
  const { clockStore, sheetStore } = useStores();
  const blocks = blocksByDate[date] ?? NO_BLOCKS;
  const { editBlock, addBlockInGap } = useBlockEditor(date);
  const items = useMemo(() => sortByStart<Block | MinuteRange>([...blocks, ...listGaps(blocks)]), [blocks]);
  const currentItem = useStore(clockStore, ({ today, minute }) =>
    today === date ? items.find((item) => containsMinute(item, minute)) : undefined,
  );

  function getOvernightNote(block: Block): string | undefined {
    if (findPreviousPart(block, blocksByDate)) return t('day.fromPreviousDay');
    return findNextPart(block, blocksByDate) && t('day.intoNextDay');
  }

  function renderBlock(block: Block): ReactElement {
    const note = getOvernightNote(block);
    return (
      <BlockRow
        block={block}
        badge={block === currentItem ? t('day.now') : undefined}
        note={note}
        range={note ? getWholeRange(block, blocksByDate) : undefined}
        onPress={editBlock}
      />
    );
  }

  /** Keyed by index, so that another date reuses the rows. */
  function renderItem(item: Block | MinuteRange): ReactElement {
    return (
      <Fragment key={items.indexOf(item)}>
        <Divider />
        {'id' in item ? (
          renderBlock(item)
        ) : (
          <GapRow gap={item} label={t('common.unrecorded')} onPress={addBlockInGap} />
        )}
      </Fragment>
    );
  }

  if (blocks.length === 0) return <EmptyDay date={date} />;
  const firstIndex = currentItem ? items.indexOf(currentItem) : 0;
  const hasOnlyOvernightPart = blocks.every((block) => findPreviousPart(block, blocksByDate));

  return (
    <View testID="block-list">
      {hasOnlyOvernightPart && (
        <Chip
          label={t('day.applyTemplate')}
          onPress={() => sheetStore.getState().openSheet({ kind: 'applyTemplate', date })}
          style={styles.templateChip}
        />
      )}
      {[
        ...items.slice(firstIndex).map(renderItem),
        firstIndex > 0 && <EarlierHeading key="earlier" />,
        ...items.slice(0, firstIndex).map(renderItem),
      ]}
      <Divider />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {t('day.dragHint')}
      </Text>
    </View>
  );
}

function EarlierHeading(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
        {t('day.earlier')}
      </Text>
    </>
  );
}

function EmptyDay({ date }: { date: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <View style={styles.empty}>
        <Text role="heading" variant="bodyStrong">
          {t('day.emptyTitle')}
        </Text>
        <TemplateShortcuts date={date} />
        <Text variant="caption" color="textSecondary">
          {t('day.emptyMessage')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
  templateChip: { alignSelf: 'flex-start', marginLeft: SCREEN_MARGIN, marginBottom: SPACING.sm },
  hint: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, paddingBottom: SPACING.xl },
  empty: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
});
