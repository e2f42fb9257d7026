import { readCopyConflicts, writeBlockCopies } from '@/database/block-copy';
import { applyBlockChange, invertBlockChange, listBlocksOnDates } from '@/database/blocks';
import type { Database, TableName } from '@/database/schema';
import { addTemplateUses, deleteTemplateUses, listTemplateUses, readTemplate } from '@/database/templates';
import { addTemplateTodos, deleteOpenTodos, removeCreatedTodos, restoreTodos, TODO_TABLES } from '@/database/todos';
import type { BlockContent } from '@/domain/block';
import { listStoredCopies, type CopyConflicts, type CopyTarget } from '@/domain/block-copy';
import { RuleError } from '@/domain/rule-error';
import { createId } from './create-id';
import { hasFeatureAccess, type StoreDependencies } from './store-dependencies';
import type { Undo } from './toast-store';

export type TemplateApplication = {
  undo: Undo;
  /** Whether the template has default ToDos that were left out because ToDo is locked. */
  hasSkippedTodos: boolean;
};

/** The actions that copy blocks to dates, or remove such copies. Each is one transaction. */
export type CopyActions = {
  findConflicts(contents: readonly BlockContent[], dates: readonly string[]): Promise<CopyConflicts>;
  applyTemplate(templateId: string, target: CopyTarget): Promise<TemplateApplication>;
  copyDay(sourceDate: string, target: CopyTarget): Promise<Undo>;
  /** An `endMin` above 1440 continues on the date after each of `target.dates`. */
  copyBlock(content: BlockContent, target: CopyTarget): Promise<Undo>;
  /**
   * Clears the template from the dates after today that it was applied to: its unedited blocks, its uses and, unless
   * ToDo is locked, its open default ToDos.
   */
  removeUpcomingUses(templateId: string): Promise<Undo>;
};

const APPLICATION_TABLES: readonly TableName[] = ['blocks', 'templateUses', ...TODO_TABLES];

export function createCopyActions(dependencies: StoreDependencies): CopyActions {
  const { clock } = dependencies.services;
  const { database, write } = dependencies.databaseStore.getState();

  async function copyBlocks(
    transaction: Database,
    contents: readonly BlockContent[],
    target: CopyTarget,
  ): Promise<Undo> {
    const change = await writeBlockCopies(transaction, { contents, target, now: clock.getNow(), createId });
    return () =>
      write(['blocks'], (undoTransaction) =>
        applyBlockChange(undoTransaction, invertBlockChange(change), clock.getNow()),
      );
  }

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
      write(['blocks'], async (transaction) =>
        copyBlocks(transaction, await listBlocksOnDates(transaction, [sourceDate]), target),
      ),

    copyBlock: (content, target) => write(['blocks'], (transaction) => copyBlocks(transaction, [content], target)),

    removeUpcomingUses: (templateId) =>
      write(APPLICATION_TABLES, async (transaction) => {
        const { blocks: contents, defaultTodos } = await readTemplate(transaction, templateId);
        const { today } = dependencies.clockStore.getState();
        const uses = (await listTemplateUses(transaction, templateId)).filter(({ date }) => date > today);
        if (uses.length === 0) throw new RuleError({ code: 'notFound' });
        const dates = uses.map(({ date }) => date);

        const change = {
          removed: listStoredCopies(contents, dates, await listBlocksOnDates(transaction, dates)),
          added: [],
        };
        await applyBlockChange(transaction, change, clock.getNow());
        await deleteTemplateUses(transaction, uses);
        const todos = hasFeatureAccess('todo', dependencies)
          ? await deleteOpenTodos(transaction, defaultTodos, dates)
          : [];

        return () =>
          write(APPLICATION_TABLES, async (undoTransaction) => {
            await applyBlockChange(undoTransaction, invertBlockChange(change), clock.getNow());
            await addTemplateUses(undoTransaction, uses);
            await restoreTodos(undoTransaction, todos);
          });
      }),
  };
}
