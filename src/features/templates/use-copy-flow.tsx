import { useState, type ComponentProps, type ReactNode } from 'react';
import type { BlockContent } from '@/domain/block';
import type { CopyTarget } from '@/domain/block-copy';
import { useExclusiveAction } from '@/shared/ui/use-exclusive-action';
import { useStores } from '@/stores/stores-context';
import { ConflictSheet } from './ConflictSheet';

export type CopyRequest = {
  contents: readonly BlockContent[];
  dates: readonly string[];
  writeCopy: (target: CopyTarget) => Promise<void>;
};

type CopyFlow = {
  /** Writes the copy at once when nothing overlaps, and otherwise asks first. */
  startCopy: (request: CopyRequest) => void;
  /** The caller must render it. */
  conflictSheet: ReactNode;
};

/** `onCopied` runs after a copy is written, and not after Cancel or a failure. */
export function useCopyFlow(onCopied: () => void): CopyFlow {
  const { templateStore } = useStores();
  const runExclusively = useExclusiveAction();
  const [prompt, setPrompt] = useState<ComponentProps<typeof ConflictSheet> | null>(null);

  async function resolveTarget({ contents, dates }: CopyRequest): Promise<CopyTarget | null> {
    const conflicts = await templateStore.getState().findConflicts(contents, dates);
    if (conflicts.blocks.length === 0) return { dates, replaced: [] };
    const target = await new Promise<CopyTarget | null>((onResolve) => setPrompt({ dates, conflicts, onResolve }));
    setPrompt(null);
    return target;
  }

  return {
    startCopy: (request) =>
      runExclusively(async () => {
        const target = await resolveTarget(request);
        if (!target) return;
        await request.writeCopy(target);
        onCopied();
      }),
    conflictSheet: prompt && <ConflictSheet {...prompt} />,
  };
}
