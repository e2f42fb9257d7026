import type { Block, BlockContent } from '@/domain/block';

export function DraftGoalEffects(_props: { date: string; content: BlockContent; replaced: readonly Block[] }): null {
  return null;
}
