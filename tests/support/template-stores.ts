import { listBlocks } from '@/database/blocks';
import { listTemplateUses } from '@/database/templates';
import { readTodoCollection } from '@/database/todos';
import { getBlockContent, type Block } from '@/domain/block';
import { createBlock } from './block-factory';
import { createTestStores, type TestOptions } from './test-services';

/** Stores with one template: "Office", with Work 09:00–12:00 and 13:00–17:00 and the default ToDo "Pack lunch". */
export async function createTemplateStores(options?: TestOptions) {
  const stores = await createTestStores(options);
  const { database } = stores.databaseStore.getState();
  const actions = stores.templateStore.getState();
  const templateId = await actions.createTemplate('Office', [
    createBlock('09:00-12:00', { notifyOffset: 10 }),
    createBlock('13:00-17:00'),
  ]);
  await actions.saveDefaultTodo(templateId, 'Pack lunch', 0);

  return {
    ...stores,
    actions,
    templateId,
    getTemplate: () => stores.templateStore.getState().templates.find(({ id }) => id === templateId)!,

    saveDatedBlock(range: string, overrides?: Partial<Block>) {
      const block = createBlock(range, overrides);
      return stores.dayStore.getState().saveBlock({ date: block.date, content: getBlockContent(block), replaced: [] });
    },

    /** Applies the template, and agrees to replace every conflict. */
    async applyTemplate(...dates: string[]) {
      const { blocks } = stores.templateStore.getState().templates[0];
      const conflicts = await actions.findConflicts(blocks, dates);
      return actions.applyTemplate(templateId, { dates, replaced: conflicts.blocks });
    },

    readData: async () => ({
      blocks: await listBlocks(database, { from: '2000-01-01', to: '2100-01-01' }),
      uses: await listTemplateUses(database, templateId),
      ...(await readTodoCollection(database)),
    }),
  };
}
