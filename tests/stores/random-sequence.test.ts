import fc from 'fast-check';
import { listActiveDates } from '@/database/blocks';
import { countDaysBetween } from '@/domain/calendar-date';
import { listLatestGoals } from '@/domain/goal';
import { RuleError } from '@/domain/rule-error';
import { createStores, type Stores } from '@/stores/create-stores';
import { buildSnapshot, restoreSnapshot } from '@/stores/local-snapshot';
import { createTestStores } from '../support/test-services';
import { actionArguments, ACTIONS, ALL_DATES, readAllBlocks } from './random-actions';

const ACTION_COUNT = Number(process.env.RANDOM_ACTION_COUNT ?? 500);
const SEED = Number(process.env.RANDOM_ACTION_SEED ?? 1);
const RELOAD_INTERVAL = 10;
const TIMEOUT_PER_ACTION_MILLISECONDS = 300;

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), 'addBlock', 'addBlock', 'backUp', 'restore'),
  args: actionArguments,
  /** The number of statements that succeed before the injected failure, or null for none. */
  failAfter: fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: fc.nat(6) }),
  isUndone: fc.boolean(),
});

/** `buildSnapshot` rejects for an overlap, an invalid range, a dangling reference or the lack of an active category. */
async function readValidData(stores: Stores) {
  const { data } = JSON.parse((await buildSnapshot(stores)).json);
  const sortRecords = (value: unknown) =>
    Array.isArray(value) ? value.map((item) => JSON.stringify(item)).sort() : value;
  const entries = Object.entries(data).filter(([name]) => name !== 'lastBlockSavedAt');
  return Object.fromEntries(entries.map(([name, value]) => [name, sortRecords(value)]));
}

/** What each five minutes of wall-clock time are planned as. */
async function readTimeline(stores: Stores) {
  const dayStart = stores.clockStore.getState().dayStartHour * 60;
  return (await readAllBlocks(stores)).flatMap(({ date, startMin, endMin, categoryId, title }) => {
    const start = countDaysBetween('2027-01-01', date) * 1440 + dayStart + startMin;
    return Array.from({ length: (endMin - startMin) / 5 }, (_, step) => `${start + step * 5} ${categoryId} ${title}`);
  });
}

function getCachedState({ clockStore, dayStore, categoryStore, presetStore, templateStore, goalStore }: Stores) {
  const { selectedDate, blocksByDate, moodByDate } = dayStore.getState();
  return {
    dayStartHour: clockStore.getState().dayStartHour,
    blocks: blocksByDate[selectedDate],
    mood: moodByDate[selectedDate],
    categories: categoryStore.getState().categories,
    presets: presetStore.getState().presets,
    templates: templateStore.getState().templates,
    revisions: goalStore.getState().revisions,
  };
}

async function expectCacheMatchesReload(stores: Stores) {
  const reloaded = await createStores(stores.services);
  await reloaded.dayStore.getState().selectDate(stores.dayStore.getState().selectedDate);
  expect(getCachedState(stores)).toEqual(getCachedState(reloaded));
}

async function expectActiveDatesMatchRecords(stores: Stores) {
  const { database } = stores.databaseStore.getState();
  const records = [...(await readAllBlocks(stores)), ...(await database.selectFrom('moods').select('date').execute())];
  expect(new Set(await listActiveDates(database, ALL_DATES))).toEqual(new Set(records.map(({ date }) => date)));
}

function expectArchivedGoalsPaused({ categoryStore, goalStore }: Stores) {
  const archivedIds = categoryStore.getState().categories.flatMap(({ id, archived }) => (archived ? [id] : []));
  const goals = listLatestGoals(goalStore.getState().revisions);
  expect(goals.filter(({ active, categoryId }) => active && archivedIds.includes(categoryId))).toEqual([]);
}

test(
  `${ACTION_COUNT} random actions with injected write failures keep every invariant`,
  async () => {
    const stores = await createTestStores({ plan: 'premium' });
    const { sqliteDriver } = stores.services;
    let data = await readValidData(stores);
    let backup = { json: (await buildSnapshot(stores)).json, data };

    const actions: typeof ACTIONS = {
      ...ACTIONS,
      async backUp() {
        backup = { json: (await buildSnapshot(stores)).json, data };
      },
      restore: () =>
        restoreSnapshot(stores, { snapshot: JSON.parse(backup.json), userId: 'user', etag: '"1"', lastBackupAt: 0 }),
    };

    async function runStep({ name, args, failAfter, isUndone }: (typeof steps)[number]) {
      const timeline = name === 'changeDayStart' && (await readTimeline(stores));
      if (failAfter !== null) sqliteDriver.failWrites(failAfter);
      const outcome = await actions[name](stores, args).catch((error: Error) => error);
      sqliteDriver.allowWrites();

      if (outcome instanceof Error && !(outcome instanceof RuleError)) expect(outcome.message).toMatch(/^Injected/);
      const undo = isUndone && typeof outcome === 'function' && outcome;
      if (undo) await undo();

      const previousData = data;
      data = await readValidData(stores);
      if (outcome instanceof Error || undo) expect(data).toEqual(previousData);
      else if (name === 'restore') expect(data).toEqual(backup.data);
      if (timeline) expect(await readTimeline(stores)).toEqual(timeline);
      expectArchivedGoalsPaused(stores);
      await expectActiveDatesMatchRecords(stores);
    }

    const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: ACTION_COUNT, unbiased: true });
    for (const [index, step] of steps.entries()) {
      try {
        await runStep(step);
        if (index % RELOAD_INTERVAL === 0) await expectCacheMatchesReload(stores);
      } catch (error) {
        throw new Error(`Step ${index} with seed ${SEED} failed: ${JSON.stringify(step)}`, { cause: error });
      }
    }
    await expectCacheMatchesReload(stores);
  },
  ACTION_COUNT * TIMEOUT_PER_ACTION_MILLISECONDS,
);
