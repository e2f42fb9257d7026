import type { BlockEditorRequest } from '@/stores/sheet-store';

export function BlockEditorSheet(_props: { request: BlockEditorRequest }): null {
  return null;
}
