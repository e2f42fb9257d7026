import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockContent } from '@/domain/block';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import { shiftRange, type MinuteRange } from '@/domain/minute-range';
import { removeTemplateBlock, type Template } from '@/domain/template';
import { BlockFormSheet } from '@/shared/block-form/BlockFormSheet';
import { useBlankContent } from '@/shared/block-form/use-blank-content';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Text } from '@/shared/ui/Text';
import { useStores } from '@/stores/stores-context';
import { useWrapNote } from './use-wrap-note';

type TemplateBlockSheetProps = {
  template: Template;
  /** A block to edit, joined if it wraps, or the range of a new one. */
  item: BlockContent | MinuteRange;
  onClose: () => void;
};

/** The other blocks twice over, because a template's next day is the template itself. */
function listOccupied({ blocks }: Template, replaced: BlockContent | undefined): BlockContent[] {
  const otherBlocks = replaced ? removeTemplateBlock(blocks, replaced) : blocks;
  return [...otherBlocks, ...otherBlocks.map((block) => shiftRange(block, MINUTES_PER_DAY))];
}

export function TemplateBlockSheet({ template, item, onClose }: TemplateBlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { templateStore, toastStore } = useStores();
  const blankContent = useBlankContent();
  const formatWrapNote = useWrapNote();
  const replaced = 'categoryId' in item ? item : undefined;
  // Read once, so that the saved block does not overlap its own draft while the sheet closes.
  const [occupied] = useState(() => listOccupied(template, replaced));

  async function deleteBlock(block: BlockContent): Promise<void> {
    const undo = await templateStore.getState().deleteBlock(template.id, block);
    toastStore.getState().showToast({ message: t('blockEditor.deleted', { title: block.title }), undo });
  }

  function renderNote(content: BlockContent): ReactNode {
    const note = formatWrapNote(content);
    return (
      note && (
        <Text variant="caption" color="textSecondary" align="center">
          {note}
        </Text>
      )
    );
  }

  return (
    <BlockFormSheet
      initialContent={replaced ?? { ...item, ...blankContent }}
      occupied={occupied}
      formatSummary={(content) => `${template.name} · ${formatTimeRange(content)}`}
      renderNote={renderNote}
      onSave={(content, savesPreset) =>
        templateStore.getState().saveBlock(template.id, { content, replaced, savesPreset })
      }
      onDelete={replaced && (() => deleteBlock(replaced))}
      onClose={onClose}
    />
  );
}
