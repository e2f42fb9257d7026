import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_BLOCKS, type Block, type BlockContent, type BlocksByDate } from '@/domain/block';
import { addDays } from '@/domain/calendar-date';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import { shiftRange } from '@/domain/minute-range';
import { joinParts } from '@/domain/overnight';
import { BlockFormSheet } from '@/shared/block-form/BlockFormSheet';
import { useBlankContent } from '@/shared/block-form/use-blank-content';
import { DraftGoalEffects } from '@/shared/goals/DraftGoalEffects';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useRunAction } from '@/shared/ui/use-run-action';
import type { BlockEditorRequest } from '@/stores/sheet-store';
import { useStores } from '@/stores/stores-context';
import { DateRows } from './DateRows';
import { useEditorDate } from './use-editor-date';

function listOccupied(blocksByDate: BlocksByDate, date: string, replaced: readonly Block[]): Block[] {
  const nextDayBlocks = (blocksByDate[addDays(date, 1)] ?? NO_BLOCKS).map((block) =>
    shiftRange(block, MINUTES_PER_DAY),
  );
  return [...(blocksByDate[date] ?? NO_BLOCKS), ...nextDayBlocks].filter(
    (block) => !replaced.some(({ id }) => id === block.id),
  );
}

export function BlockEditorSheet({ request }: { request: BlockEditorRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const { dayStore, sheetStore, toastStore } = useStores();
  const runAction = useRunAction();
  const blankContent = useBlankContent();
  const isNew = request.kind === 'newBlock';
  const initialDate = isNew ? request.date : request.parts[0].date;
  const { date, blocksByDate, changeDate } = useEditorDate(initialDate);
  const replaced = isNew ? NO_BLOCKS : request.parts;
  const initialContent: BlockContent = isNew ? { ...request.range, ...blankContent } : joinParts(request.parts);
  const [repeats, setRepeats] = useState(false);

  function formatSummary(content: BlockContent): string {
    const range = formatTimeRange(content);
    return `${formatDate(date)} · ${content.endMin > MINUTES_PER_DAY ? t('blockEditor.nextDayRange', { range }) : range}`;
  }

  async function saveBlock(content: BlockContent, savesPreset: boolean): Promise<void> {
    const parts = await dayStore.getState().saveBlock({ date, content, replaced, savesPreset });
    if (date !== initialDate) runAction(() => dayStore.getState().selectDate(date));
    if (repeats) sheetStore.getState().openSheet({ kind: 'copyBlock', parts });
  }

  /** After a save with `repeats`, the `copyBlock` sheet has already replaced `request`. */
  function closeEditor(): void {
    const { sheet, closeSheet } = sheetStore.getState();
    if (sheet === request) closeSheet();
  }

  async function deleteBlock(): Promise<void> {
    const undo = await dayStore.getState().deleteBlocks(replaced);
    toastStore.getState().showToast({ message: t('blockEditor.deleted', { title: initialContent.title }), undo });
  }

  return (
    <BlockFormSheet
      initialContent={initialContent}
      occupied={listOccupied(blocksByDate, date, replaced)}
      formatSummary={formatSummary}
      renderNote={(content) => (
        <DraftGoalEffects date={date} content={content} replaced={replaced} blocksByDate={blocksByDate} />
      )}
      extraRows={<DateRows date={date} repeats={repeats} onChangeDate={changeDate} onChangeRepeats={setRepeats} />}
      hasExtraChanges={date !== initialDate}
      onSave={saveBlock}
      onDelete={isNew ? undefined : deleteBlock}
      onClose={closeEditor}
    />
  );
}
