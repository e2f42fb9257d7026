import { defineScreenshots, type StepContext } from '../support/screenshots';
import { startTouch } from '../support/touch';

function openTab({ page, t }: StepContext) {
  return page.getByRole('tab', { name: t('common.tabs.Todo') }).tap();
}

async function tapButton(context: StepContext, name: string | RegExp) {
  await openTab(context);
  await context.page.getByRole('button', { name }).first().tap();
}

/** Matches the label of that button in any group. */
function matchGroupLabel({ t }: StepContext, key: 'todo.addToGroup' | 'todo.group.menu') {
  return new RegExp(t(key, { name: '.+' }));
}

async function composeTodo(context: StepContext, text: string) {
  await tapButton(context, matchGroupLabel(context, 'todo.addToGroup'));
  await context.page.getByRole('textbox').fill(text);
}

async function openDateView(context: StepContext) {
  await openTab(context);
  await context.page.getByRole('radio', { name: context.t('todo.byDate') }).tap();
}

async function openEditor(context: StepContext) {
  await openTab(context);
  await context.page.getByRole('group').getByRole('button').first().tap();
}

defineScreenshots('todo', {
  list: { plan: 'premium', steps: openTab },
  trial: { steps: openTab },
  locked: { plan: 'free', steps: openTab },
  crowded: { scenario: 'crowded', steps: openTab },
  empty: { scenario: 'empty', steps: openTab },
  date: { steps: openDateView },
  'date-empty': { scenario: 'empty', steps: openDateView },
  'date-overdue': {
    async steps(context) {
      await context.app.setNow('2027-01-14T09:00');
      await openDateView(context);
    },
  },
  repeats: {
    plan: 'premium',
    async steps(context) {
      await context.app.queryDatabase(
        `INSERT INTO todos SELECT todos.id || days.value, groupId, text, 0, date(date, days.value || ' days'), 10 + days.value
         FROM todos, json_each('[7, 14]') AS days WHERE todos.id = 'todo-work-0'`,
      );
      await tapButton(context, context.t('todo.repeats', { count: 2 }));
    },
  },
  collapsed: {
    steps: (context) => tapButton(context, new RegExp(context.t('todo.group.label', { name: '.+', count: 3 }))),
  },
  completed: { plan: 'premium', steps: (context) => tapButton(context, context.t('todo.completed', { count: 1 })) },
  composer: {
    steps: (context) => composeTodo(context, context.language === 'ja' ? '資料を印刷する' : 'Print the slides'),
  },
  'composer-too-long': { steps: (context) => composeTodo(context, 'a'.repeat(201)) },
  dragging: {
    plan: 'premium',
    async steps(context) {
      await openTab(context);
      const touch = await startTouch(context.page, context.page.getByTestId('drag-handle').first());
      await touch.moveBy({ y: 44 });
    },
  },
  editor: { steps: openEditor },
  'editor-calendar': {
    async steps(context) {
      await openEditor(context);
      await context.page.getByRole('radio', { name: context.t('todo.otherDate') }).tap();
    },
  },
  'editor-crowded': { scenario: 'crowded', steps: openEditor },
  'editor-new-blank': {
    scenario: 'empty',
    async steps(context) {
      await tapButton(context, context.t('todo.add'));
      await context.page.getByRole('button', { name: context.t('common.save') }).tap();
    },
  },
  deleted: {
    async steps(context) {
      await openEditor(context);
      await context.page.getByRole('button', { name: context.t('common.delete'), exact: true }).tap();
    },
  },
  'group-menu': { steps: (context) => tapButton(context, matchGroupLabel(context, 'todo.group.menu')) },
  'new-group': { steps: (context) => tapButton(context, context.t('todo.group.add')) },
});
