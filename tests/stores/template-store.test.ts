import { getBlockContent } from '@/domain/block';
import { createStores } from '@/stores/create-stores';
import { createBlock, toRange } from '../support/block-factory';
import { createTemplateStores } from '../support/template-stores';

const DATE = '2027-01-13';

const createContent = (range: string, title = 'Work') => getBlockContent(createBlock(range, { title }));

describe('createTemplate', () => {
  test('survives a relaunch', async () => {
    const { services, getTemplate } = await createTemplateStores();
    const relaunched = await createStores(services);
    expect(relaunched.templateStore.getState().templates).toEqual([getTemplate()]);
  });

  test('appends the template after the clock was set back', async () => {
    const { actions, services, templateStore } = await createTemplateStores();
    services.clock.setNow('2026-01-01T00:00');
    await actions.createTemplate('Remote', []);
    expect(templateStore.getState().templates.map(({ name }) => name)).toEqual(['Office', 'Remote']);
  });

  test.each([
    ['textRequired', '　'],
    ['textTooLong', 'a'.repeat(41)],
    ['duplicateName', ' Office '],
  ])('reports %s', async (code, name) => {
    const { actions } = await createTemplateStores();
    await expect(actions.createTemplate(name, [])).rejects.toMatchObject({ violation: { code } });
  });
});

test('a new template is listed before the starter templates', async () => {
  const { templateStore } = await createTemplateStores({ scenario: 'empty' });
  expect(templateStore.getState().templates.map(({ name }) => name)).toEqual([
    'Office',
    'Workday',
    'Study day',
    'Day off',
  ]);
});

test('duplicateTemplate copies the blocks and the default ToDos', async () => {
  const { actions, templateId, templateStore, getTemplate } = await createTemplateStores();
  const id = await actions.duplicateTemplate(templateId, 'Remote');
  const { blocks, defaultTodos } = getTemplate();
  expect(templateStore.getState().templates[1]).toMatchObject({ id, name: 'Remote', blocks, defaultTodos });
});

describe('renameTemplate', () => {
  test('changes only the name', async () => {
    const { actions, templateId, getTemplate } = await createTemplateStores();
    const expected = { ...getTemplate(), name: '出社日' };
    await actions.renameTemplate(templateId, ' 出社日 ');
    expect(getTemplate()).toEqual(expected);
  });

  test('keeps the TemplateUses', async () => {
    const { actions, templateId, applyTemplate, readData } = await createTemplateStores();
    await applyTemplate(DATE);
    await actions.renameTemplate(templateId, 'Remote');
    expect((await readData()).uses).toMatchObject([{ date: DATE }]);
  });
});

describe('deleteTemplate', () => {
  test('keeps the blocks and ToDos that the template made', async () => {
    const { actions, templateId, applyTemplate, readData } = await createTemplateStores();
    await applyTemplate(DATE);
    const expected = { ...(await readData()), uses: [] };
    await actions.deleteTemplate(templateId);
    expect(await readData()).toEqual(expected);
  });

  test('is undone with its position and its TemplateUses', async () => {
    const { actions, templateId, templateStore, applyTemplate, readData } = await createTemplateStores();
    await actions.createTemplate('Remote', []);
    await applyTemplate(DATE);
    const expected = [templateStore.getState().templates, await readData()];
    const undo = await actions.deleteTemplate(templateId);
    await undo();
    expect([templateStore.getState().templates, await readData()]).toEqual(expected);
  });
});

describe('saveBlock', () => {
  test('lets an edited block overlap its own former range', async () => {
    const { actions, templateId, getTemplate } = await createTemplateStores();
    await actions.saveBlock(templateId, { content: createContent('10:00-13:00'), replaced: getTemplate().blocks[0] });
    expect(getTemplate().blocks).toMatchObject([toRange('10:00-13:00'), toRange('13:00-17:00')]);
  });

  test('names a block without a title after its category', async () => {
    const { actions, templateId, getTemplate } = await createTemplateStores();
    await actions.saveBlock(templateId, { content: { ...createContent('07:00-08:00', ''), categoryId: 'exercise' } });
    expect(getTemplate().blocks[0].title).toBe('Exercise');
  });

  test('saves a wrapped block as a preset of its whole duration', async () => {
    const { actions, templateId, presetStore } = await createTemplateStores();
    await actions.saveBlock(templateId, { content: createContent('23:00-31:00', 'Night'), savesPreset: true });
    expect(presetStore.getState().presets).toMatchObject([{ title: 'Night', durationMin: 480 }]);
  });

  test('leaves the dates that the template was applied to unchanged', async () => {
    const { actions, templateId, applyTemplate, readData } = await createTemplateStores();
    await applyTemplate(DATE);
    const expected = await readData();
    await actions.saveBlock(templateId, { content: createContent('07:00-08:00') });
    expect(await readData()).toEqual(expected);
  });
});

describe('deleteBlock', () => {
  test('is undone', async () => {
    const { actions, templateId, getTemplate } = await createTemplateStores();
    const expected = getTemplate();
    const undo = await actions.deleteBlock(templateId, expected.blocks[0]);
    await undo();
    expect(getTemplate()).toEqual(expected);
  });

  test('is not undone over a newer block', async () => {
    const { actions, templateId, getTemplate } = await createTemplateStores();
    const undo = await actions.deleteBlock(templateId, getTemplate().blocks[0]);
    await actions.saveBlock(templateId, { content: createContent('10:00-11:00', 'Call') });
    await expect(undo()).rejects.toMatchObject({ violation: { code: 'overlap', title: 'Call' } });
  });
});

describe('default ToDos', () => {
  test('an edit keeps the position', async () => {
    const { actions, templateId, getTemplate } = await createTemplateStores();
    await actions.saveDefaultTodo(templateId, 'Stretch', 1);
    await actions.saveDefaultTodo(templateId, 'Buy lunch', 0);
    expect(getTemplate().defaultTodos).toEqual(['Buy lunch', 'Stretch']);
  });

  test('undoing a deletion restores the position', async () => {
    const { actions, templateId, getTemplate } = await createTemplateStores();
    await actions.saveDefaultTodo(templateId, 'Stretch', 1);
    const undo = await actions.deleteDefaultTodo(templateId, 'Pack lunch');
    await undo();
    expect(getTemplate().defaultTodos).toEqual(['Pack lunch', 'Stretch']);
  });
});
