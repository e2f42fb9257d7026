import { pauseCategoryGoals } from '@/database/goals';
import { readReportDays } from '@/database/reports';
import { DAY_MASKS, listLatestGoals, type GoalRule } from '@/domain/goal';
import { createTestStores } from '../support/test-services';

const YESTERDAY = '2027-01-12';
const TODAY = '2027-01-13';
const RULE: GoalRule = { categoryId: 'study', type: 'min', valueMin: 60, days: DAY_MASKS.daily };

/** Records 1h of Study yesterday and today, and creates a goal of 1h from `startDate`. */
async function setUpGoal(startDate = YESTERDAY) {
  const stores = await createTestStores();
  const content = { startMin: 540, endMin: 600, categoryId: 'study', title: '', notifyOffset: null };
  for (const date of [YESTERDAY, TODAY]) await stores.dayStore.getState().saveBlock({ date, content, replaced: [] });
  const actions = stores.goalStore.getState();
  const undoCreate = await actions.createGoal(RULE, startDate);
  const { database, write } = stores.databaseStore.getState();
  const getRevisions = () => stores.goalStore.getState().revisions;
  const readScores = async () =>
    (await readReportDays(database, { from: YESTERDAY, to: TODAY })).map((day) => day.score);
  return { stores, actions, write, goalId: getRevisions()[0]!.id, undoCreate, getRevisions, readScores };
}

test('a new goal starts today by default', async () => {
  const { goalStore } = await createTestStores();
  await goalStore.getState().createGoal(RULE);
  expect(goalStore.getState().revisions).toMatchObject([{ ...RULE, effectiveFrom: TODAY, active: true }]);
});

test('a goal with an earlier start date scores the days since then', async () => {
  const { readScores } = await setUpGoal();
  expect(await readScores()).toEqual([71, 71]);
});

test('an edit changes today’s score and not yesterday’s', async () => {
  const { actions, goalId, readScores } = await setUpGoal();
  await actions.updateGoal(goalId, { ...RULE, valueMin: 120 });
  expect(await readScores()).toEqual([71, 1]);
});

test('a pause changes today’s score and not yesterday’s', async () => {
  const { actions, goalId, readScores } = await setUpGoal();
  await actions.setGoalActive(goalId, false);
  expect(await readScores()).toEqual([71, 4]);
});

test('a deletion changes today’s score and not yesterday’s', async () => {
  const { actions, goalId, readScores } = await setUpGoal();
  await actions.deleteGoal(goalId);
  expect(await readScores()).toEqual([71, 4]);
});

test('several edits on one day leave one revision for it', async () => {
  const { actions, goalId, getRevisions } = await setUpGoal();
  await actions.updateGoal(goalId, { ...RULE, valueMin: 90 });
  await actions.updateGoal(goalId, { ...RULE, valueMin: 120 });
  expect(getRevisions().map(({ valueMin }) => valueMin)).toEqual([60, 120]);
});

test('an edit after today has moved back replaces the later revision', async () => {
  const { stores, actions, goalId, getRevisions } = await setUpGoal(TODAY);
  stores.services.clock.setNow(`${YESTERDAY}T23:00`);
  await actions.updateGoal(goalId, { ...RULE, valueMin: 90 });
  expect(getRevisions()).toMatchObject([{ valueMin: 90, effectiveFrom: YESTERDAY }]);
});

test('deleting a goal that started today leaves no revision', async () => {
  const { actions, goalId, getRevisions } = await setUpGoal(TODAY);
  await actions.deleteGoal(goalId);
  expect(getRevisions()).toEqual([]);
});

test('undoing a deletion restores the history', async () => {
  const { actions, goalId, getRevisions } = await setUpGoal();
  await actions.updateGoal(goalId, { ...RULE, valueMin: 90 });
  const expected = getRevisions();
  const undo = await actions.deleteGoal(goalId);
  await undo();
  expect(getRevisions()).toEqual(expected);
});

test('undoing a creation removes the goal from past days too', async () => {
  const { undoCreate, readScores } = await setUpGoal();
  await undoCreate();
  expect(await readScores()).toEqual([4, 4]);
});

test('a goal without days is refused', async () => {
  const { actions } = await setUpGoal();
  await expect(actions.createGoal({ ...RULE, days: 0 })).rejects.toMatchObject({
    violation: { code: 'weekdayRequired' },
  });
});

test('a daily minimum above 24h is refused', async () => {
  const { actions, goalId } = await setUpGoal();
  await expect(actions.updateGoal(goalId, { ...RULE, valueMin: 1445 })).rejects.toThrow(RangeError);
});

test('an edit of a deleted goal is refused', async () => {
  const { actions, goalId } = await setUpGoal();
  await actions.deleteGoal(goalId);
  await expect(actions.updateGoal(goalId, RULE)).rejects.toMatchObject({ violation: { code: 'notFound' } });
});

test('pauseCategoryGoals pauses only that category’s goals, from the given date', async () => {
  const { actions, write, getRevisions } = await setUpGoal();
  await actions.createGoal({ ...RULE, categoryId: 'work' });
  await write(['goalRevisions'], (transaction) => pauseCategoryGoals(transaction, 'study', TODAY));
  expect(listLatestGoals(getRevisions())).toMatchObject([
    { categoryId: 'study', active: false, effectiveFrom: TODAY },
    { categoryId: 'work', active: true },
  ]);
});

test('a goal of an archived category does not resume', async () => {
  const { actions, write, goalId, getRevisions } = await setUpGoal();
  await write(['categories'], (transaction) => transaction.updateTable('categories').set({ archived: 1 }).execute());
  await actions.setGoalActive(goalId, true);
  expect(getRevisions().at(-1)?.active).toBe(false);
});
