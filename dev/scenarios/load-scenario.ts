import { subDays } from 'date-fns/subDays';
import { insertRows } from '@/database/insert-rows';
import { openDatabase } from '@/database/open-database';
import { updatePlannerState } from '@/database/planner-state';
import type { Schema, TableName } from '@/database/schema';
import { getLogicalTime } from '@/domain/logical-day';
import type { Settings } from '@/domain/settings';
import type { FakeServices } from '../stand-ins/fake-services';
import { createCrowdedRows } from './crowded';
import { createDemoRows } from './demo';
import { createEmptyRows } from './empty';
import { createHistoryRows } from './history';
import { createCategories, type ScenarioContext, type ScenarioRows } from './scenario-context';
import type { ScenarioOptions } from './scenario-options';

type SeededScenario = Exclude<ScenarioOptions['scenario'], 'first-launch'>;

/** One day more than the trial lasts. */
const INSTALLED_DAY_COUNT_AFTER_TRIAL = 15;

export const ROW_FACTORIES: Record<SeededScenario, (context: ScenarioContext) => ScenarioRows> = {
  empty: createEmptyRows,
  'categories-only': (context) => ({ categories: createCategories(context) }),
  demo: createDemoRows,
  crowded: createCrowdedRows,
  'one-week': (context) => createHistoryRows(context, 7),
  'one-year': (context) => createHistoryRows(context, 365),
  'ten-years': (context) => createHistoryRows(context, 3650),
};

async function seedDatabase(
  services: FakeServices,
  scenario: SeededScenario,
  { language, dayStartHour }: ScenarioOptions,
): Promise<void> {
  const now = services.clock.getNow();
  const today = getLogicalTime(now, dayStartHour).date;
  const rowsByTable = ROW_FACTORIES[scenario]({ today, now: now.getTime(), language, dayStartHour });
  const database = await openDatabase(services.sqliteDriver);
  await database.transaction().execute(async (transaction) => {
    for (const [table, rows] of Object.entries(rowsByTable)) {
      await insertRows(transaction, table as TableName, rows as Schema[TableName][]);
    }
    await updatePlannerState(transaction, {
      dayStartHour,
      lastBlockSavedAt: rowsByTable.blocks ? now.getTime() : null,
    });
  });
}

/** Writes the scenario to the empty database and storages of `services`. */
export async function loadScenario(services: FakeServices, options: ScenarioOptions): Promise<void> {
  const { scenario, plan, language, background, use12h, animations, signedIn } = options;
  const entitlement = plan === 'premium' ? await services.appStore.addSubscription() : null;
  const settings: Partial<Settings> = { background, use12h, animations };

  if (scenario !== 'first-launch') {
    await seedDatabase(services, scenario, options);
    settings.language = language;
    settings.installedAt = subDays(
      services.clock.getNow(),
      plan === 'trial' ? 0 : INSTALLED_DAY_COUNT_AFTER_TRIAL,
    ).getTime();
    settings.premium = entitlement?.premium;
    settings.premiumExpiresAt = entitlement?.expiresAt;
  }
  if (signedIn) {
    await services.tokenStorage.write('sample-token');
    settings.userId = 'sample-user';
  }
  await services.settingsStorage.write(JSON.stringify(settings));
}
