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
import type { BlockEditorRequest } from '@/stores/sheet-store';
import { useStores } from '@/stores/stores-context';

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
  const { formatDate } = useFormatters();
  const { dayStore, sheetStore, toastStore } = useStores();
  const blankContent = useBlankContent();
  const isNew = request.kind === 'newBlock';
  const date = isNew ? request.date : request.parts[0].date;
  const replaced = isNew ? NO_BLOCKS : request.parts;
  const initialContent: BlockContent = isNew ? { ...request.range, ...blankContent } : joinParts(request.parts);
  // Read once: a subscription would show the saved block as overlapping its own draft while the sheet closes.
  const [occupied] = useState(() => listOccupied(dayStore.getState().blocksByDate, date, replaced));

  async function deleteBlock(): Promise<void> {
    const undo = await dayStore.getState().deleteBlocks(replaced);
    toastStore.getState().showToast({ message: t('blockEditor.deleted', { title: initialContent.title }), undo });
  }

  return (
    <BlockFormSheet
      initialContent={initialContent}
      occupied={occupied}
      contextLabel={formatDate(date)}
      renderNote={(content) => <DraftGoalEffects date={date} content={content} replaced={replaced} />}
      onSave={(content, savesPreset) => dayStore.getState().saveBlock({ date, content, replaced, savesPreset })}
      onDelete={isNew ? undefined : deleteBlock}
      onClose={sheetStore.getState().closeSheet}
    />
  );
}
