import { readCopyConflicts, writeBlockCopies } from '@/database/block-copy';
import { applyBlockChange, invertBlockChange, listBlocksOnDates } from '@/database/blocks';
import type { TableName } from '@/database/schema';
import { addTemplateUses, deleteTemplateUses, readTemplate } from '@/database/templates';
import { addTemplateTodos, removeCreatedTodos, TODO_TABLES } from '@/database/todos';
import type { BlockContent } from '@/domain/block';
import type { CopyConflicts, CopyTarget } from '@/domain/block-copy';
import { createId } from './create-id';
import { hasFeatureAccess, type StoreDependencies } from './store-dependencies';
import type { Undo } from './toast-store';

export type TemplateApplication = {
  undo: Undo;
  /** Whether the template has default ToDos that were left out because ToDo is locked. */
  hasSkippedTodos: boolean;
};

/** The actions that copy blocks to dates. Each changes `target.dates` only, in one transaction. */
export type CopyActions = {
  findConflicts(contents: readonly BlockContent[], dates: readonly string[]): Promise<CopyConflicts>;
  applyTemplate(templateId: string, target: CopyTarget): Promise<TemplateApplication>;
  copyDay(sourceDate: string, target: CopyTarget): Promise<Undo>;
};

const APPLICATION_TABLES: readonly TableName[] = ['blocks', 'templateUses', ...TODO_TABLES];

export function createCopyActions(dependencies: StoreDependencies): CopyActions {
  const { clock } = dependencies.services;
  const { database, write } = dependencies.databaseStore.getState();

  return {
    findConflicts: (contents, dates) => readCopyConflicts(database, contents, dates),

    applyTemplate: (templateId, target) =>
      write(APPLICATION_TABLES, async (transaction) => {
        const { name, blocks: contents, defaultTodos } = await readTemplate(transaction, templateId);
        const change = await writeBlockCopies(transaction, { contents, target, now: clock.getNow(), createId });

        const uses = target.dates.map((date) => ({ id: createId(), templateId, date }));
        await addTemplateUses(transaction, uses);

        const texts = hasFeatureAccess('todo', dependencies) ? defaultTodos : [];
        const todos = await addTemplateTodos(transaction, { groupName: name, texts, dates: target.dates, createId });

        const undo: Undo = () =>
          write(APPLICATION_TABLES, async (undoTransaction) => {
            await applyBlockChange(undoTransaction, invertBlockChange(change), clock.getNow());
            await deleteTemplateUses(undoTransaction, uses);
            await removeCreatedTodos(undoTransaction, todos);
          });
        return { undo, hasSkippedTodos: texts.length < defaultTodos.length };
      }),

    copyDay: (sourceDate, target) =>
      write(['blocks'], async (transaction) => {
        const contents = await listBlocksOnDates(transaction, [sourceDate]);
        const change = await writeBlockCopies(transaction, { contents, target, now: clock.getNow(), createId });
        return () =>
          write(['blocks'], (undoTransaction) =>
            applyBlockChange(undoTransaction, invertBlockChange(change), clock.getNow()),
          );
      }),
  };
}
