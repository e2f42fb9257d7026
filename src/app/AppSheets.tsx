import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { BlockEditorSheet } from '@/features/block-editor/BlockEditorSheet';
import { PaywallSheet } from '@/features/subscription/PaywallSheet';
import { ApplyTemplateSheet } from '@/features/templates/ApplyTemplateSheet';
import { CopyBlockSheet } from '@/features/templates/CopyBlockSheet';
import { CopyDaySheet } from '@/features/templates/CopyDaySheet';
import { SaveTemplateSheet } from '@/features/templates/SaveTemplateSheet';
import { useStores } from '@/stores/stores-context';

export function AppSheets(): ReactElement {
  const { sheet, paywall, closeSheet } = useStore(useStores().sheetStore);
  return (
    <>
      {(sheet?.kind === 'newBlock' || sheet?.kind === 'editBlock') && <BlockEditorSheet request={sheet} />}
      {sheet?.kind === 'applyTemplate' && <ApplyTemplateSheet date={sheet.date} onClose={closeSheet} />}
      {sheet?.kind === 'saveTemplate' && <SaveTemplateSheet date={sheet.date} onClose={closeSheet} />}
      {sheet?.kind === 'copyDay' && <CopyDaySheet date={sheet.date} onClose={closeSheet} />}
      {sheet?.kind === 'copyBlock' && <CopyBlockSheet parts={sheet.parts} onClose={closeSheet} />}
      {paywall && <PaywallSheet request={paywall} />}
    </>
  );
}
