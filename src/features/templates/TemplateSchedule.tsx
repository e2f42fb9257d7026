import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockContent } from '@/domain/block';
import { DEFAULT_START_CLOCK_MINUTE, getHourInGap, suggestRangeInGap } from '@/domain/free-range';
import { MINUTES_PER_DAY, toLogicalMinute } from '@/domain/logical-day';
import { containsMinute, listGaps, sortByStart, type MinuteRange } from '@/domain/minute-range';
import { joinWrappedPair, type Template } from '@/domain/template';
import { BlockRow, GapRow } from '@/shared/block-form/BlockRows';
import { RowGroup } from '@/shared/ui/RowGroup';
import { useDayStartHour } from '@/stores/hooks';
import { TemplateBlockSheet } from './TemplateBlockSheet';
import { TemplateDonut } from './TemplateDonut';
import { useWrapNote } from './use-wrap-note';

/** The template's donut and its list of blocks and gaps. Both open the block form. */
export function TemplateSchedule({ template }: { template: Template }): ReactElement {
  const { t } = useTranslation();
  const formatWrapNote = useWrapNote();
  const preferredMinute = toLogicalMinute(DEFAULT_START_CLOCK_MINUTE, useDayStartHour());
  const [editedItem, setEditedItem] = useState<BlockContent | MinuteRange>();
  const blocks = joinWrappedPair(template.blocks);
  const wrappedBlock = blocks.find(({ endMin }) => endMin > MINUTES_PER_DAY);
  const gaps = listGaps(template.blocks);

  function openAtMinute(minute: number): void {
    const gap = gaps.find((range) => containsMinute(range, minute));
    const block = blocks.find(
      (range) => containsMinute(range, minute) || containsMinute(range, minute + MINUTES_PER_DAY),
    );
    setEditedItem(gap ? getHourInGap(gap, minute) : block);
  }

  return (
    <>
      <TemplateDonut blocks={template.blocks} onPressMinute={openAtMinute} />
      <RowGroup title={t('templates.blocks')} footnote={wrappedBlock && formatWrapNote(wrappedBlock)}>
        {sortByStart<BlockContent | MinuteRange>([...blocks, ...gaps]).map((item) =>
          'categoryId' in item ? (
            <BlockRow key={item.startMin} block={item} onPress={setEditedItem} />
          ) : (
            <GapRow
              key={item.startMin}
              gap={item}
              label={t('templates.gap')}
              onPress={(gap) => setEditedItem(suggestRangeInGap(gap, preferredMinute))}
            />
          ),
        )}
      </RowGroup>
      {editedItem && (
        <TemplateBlockSheet template={template} item={editedItem} onClose={() => setEditedItem(undefined)} />
      )}
    </>
  );
}
