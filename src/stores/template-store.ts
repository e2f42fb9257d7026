import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { resolveBlockTitle } from '@/database/block-title';
import { insertRows } from '@/database/insert-rows';
import { upsertPreset } from '@/database/presets';
import type { Database } from '@/database/schema';
import {
  deleteTemplate,
  listTemplates,
  listTemplateUses,
  readTemplate,
  TEMPLATE_TABLES,
  writeTemplate,
} from '@/database/templates';
import type { BlockContent } from '@/domain/block';
import { getPresetContent } from '@/domain/preset';
import { sortStartersLast } from '@/domain/starter-data';
import {
  addTemplateBlock,
  insertDefaultTodo,
  parseTemplateName,
  removeTemplateBlock,
  type Template,
} from '@/domain/template';
import { createCopyActions, type CopyActions } from './copy-actions';
import { createId } from './create-id';
import type { StoreDependencies } from './store-dependencies';
import type { Undo } from './toast-store';

export type SaveTemplateBlockInput = {
  /** An `endMin` above 1440 wraps to the start of the template. */
  content: BlockContent;
  /** The block that is being edited, joined if it wraps. Omitted for a new block. */
  replaced?: BlockContent;
  savesPreset?: boolean;
};

export type TemplateState = CopyActions & {
  /** In creation order, with the starter templates last. */
  templates: readonly Template[];
  /** `blocks` are those of one date. Resolves to the new template's id. */
  createTemplate(name: string, blocks: readonly BlockContent[]): Promise<string>;
  /** Copies the blocks and the default ToDos. Resolves to the new template's id. */
  duplicateTemplate(id: string, name: string): Promise<string>;
  renameTemplate(id: string, name: string): Promise<void>;
  /** Keeps the dated blocks and the ToDos that the template made. */
  deleteTemplate(id: string): Promise<Undo>;
  saveBlock(templateId: string, input: SaveTemplateBlockInput): Promise<void>;
  deleteBlock(templateId: string, content: BlockContent): Promise<Undo>;
  /** Replaces the default ToDo at `index`, or appends one when `index` is their count. */
  saveDefaultTodo(templateId: string, text: string, index: number): Promise<void>;
  deleteDefaultTodo(templateId: string, text: string): Promise<Undo>;
};

export type TemplateStore = StoreApi<TemplateState>;

/** Throws a `RuleError` when the name is invalid or another template has it. */
async function writeValidTemplate(transaction: Database, template: Template): Promise<void> {
  const otherTemplates = (await listTemplates(transaction)).filter(({ id }) => id !== template.id);
  await writeTemplate(transaction, { ...template, name: parseTemplateName(template.name, otherTemplates) });
}

export async function createTemplateStore(dependencies: StoreDependencies): Promise<TemplateStore> {
  const { database, write, watchTables } = dependencies.databaseStore.getState();

  /** Resolves to the template as it was before the change. */
  function updateTemplate(id: string, getChanges: (template: Template) => Partial<Template>): Promise<Template> {
    return write(TEMPLATE_TABLES, async (transaction) => {
      const template = await readTemplate(transaction, id);
      await writeTemplate(transaction, { ...template, ...getChanges(template) });
      return template;
    });
  }

  async function insertTemplate(transaction: Database, content: Omit<Template, 'id' | 'createdAt'>): Promise<string> {
    const id = createId();
    // `createdAt` orders the list, so it must increase even when the device's clock was set back.
    const lastCreatedAt = (await listTemplates(transaction)).at(-1)?.createdAt ?? 0;
    const createdAt = Math.max(dependencies.services.clock.getNow().getTime(), lastCreatedAt + 1);
    await writeValidTemplate(transaction, { ...content, id, createdAt });
    return id;
  }

  const store = createStore<TemplateState>(() => ({
    ...createCopyActions(dependencies),
    templates: [],

    createTemplate: (name, blocks) =>
      write(TEMPLATE_TABLES, (transaction) =>
        insertTemplate(transaction, { name, blocks: [...blocks], defaultTodos: [] }),
      ),

    duplicateTemplate: (id, name) =>
      write(TEMPLATE_TABLES, async (transaction) =>
        insertTemplate(transaction, { ...(await readTemplate(transaction, id)), name }),
      ),

    renameTemplate: (id, name) =>
      write(TEMPLATE_TABLES, async (transaction) =>
        writeValidTemplate(transaction, { ...(await readTemplate(transaction, id)), name }),
      ),

    deleteTemplate: (id) =>
      write([...TEMPLATE_TABLES, 'templateUses'], async (transaction) => {
        const template = await readTemplate(transaction, id);
        const uses = await listTemplateUses(transaction, id);
        await deleteTemplate(transaction, id);
        return () =>
          write([...TEMPLATE_TABLES, 'templateUses'], async (undoTransaction) => {
            await writeValidTemplate(undoTransaction, template);
            await insertRows(undoTransaction, 'templateUses', uses);
          });
      }),

    saveBlock: (templateId, { content, replaced, savesPreset = false }) =>
      write(savesPreset ? [...TEMPLATE_TABLES, 'presets'] : TEMPLATE_TABLES, async (transaction) => {
        const template = await readTemplate(transaction, templateId);
        const block = { ...content, title: await resolveBlockTitle(transaction, content) };
        const otherBlocks = replaced ? removeTemplateBlock(template.blocks, replaced) : template.blocks;
        await writeTemplate(transaction, { ...template, blocks: addTemplateBlock(otherBlocks, block) });
        if (savesPreset) await upsertPreset(transaction, { ...getPresetContent(block), id: createId() });
      }),

    async deleteBlock(templateId, content) {
      await updateTemplate(templateId, ({ blocks }) => ({ blocks: removeTemplateBlock(blocks, content) }));
      return async () => {
        await updateTemplate(templateId, ({ blocks }) => ({ blocks: addTemplateBlock(blocks, content) }));
      };
    },

    async saveDefaultTodo(templateId, text, index) {
      await updateTemplate(templateId, ({ defaultTodos }) => {
        const otherTodos = defaultTodos.filter((_, otherIndex) => otherIndex !== index);
        return { defaultTodos: insertDefaultTodo(otherTodos, text, index) };
      });
    },

    async deleteDefaultTodo(templateId, text) {
      const previous = await updateTemplate(templateId, ({ defaultTodos }) => ({
        defaultTodos: defaultTodos.filter((otherText) => otherText !== text),
      }));
      return async () => {
        await updateTemplate(templateId, ({ defaultTodos }) => ({
          defaultTodos: insertDefaultTodo(defaultTodos, text, previous.defaultTodos.indexOf(text)),
        }));
      };
    },
  }));

  await watchTables(TEMPLATE_TABLES, async () => {
    const templates = sortStartersLast(await listTemplates(database));
    store.setState((state) => ({ templates: replaceEqualDeep(state.templates, templates) }));
  });
  return store;
}
