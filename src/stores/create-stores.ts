import { openDatabase } from '@/database/open-database';
import type { Services } from '@/platform/services';
import { createCategoryStore, type CategoryStore } from './category-store';
import { createClockStore } from './clock-store';
import { createDatabaseStore } from './database-store';
import { createDayStartStore, type DayStartStore } from './day-start-store';
import { createDayStore, type DayStore } from './day-store';
import { createGoalStore, type GoalStore } from './goal-store';
import { createMemoStore, type MemoStore } from './memo-store';
import { createOnboardingStore, type OnboardingStore } from './onboarding-store';
import { createOnlineStores, type OnlineStores } from './online-stores';
import { createPresetStore, type PresetStore } from './preset-store';
import { createReminderStore, type ReminderStore } from './reminder-store';
import { createSettingsStore } from './settings-store';
import { createSheetStore, type SheetStore } from './sheet-store';
import type { StoreDependencies } from './store-dependencies';
import { createTemplateStore, type TemplateStore } from './template-store';
import { createToastStore } from './toast-store';
import { createTodoStore, type TodoStore } from './todo-store';

export type Stores = StoreDependencies &
  OnlineStores & {
    sheetStore: SheetStore;
    dayStore: DayStore;
    dayStartStore: DayStartStore;
    categoryStore: CategoryStore;
    presetStore: PresetStore;
    templateStore: TemplateStore;
    goalStore: GoalStore;
    todoStore: TodoStore;
    memoStore: MemoStore;
    reminderStore: ReminderStore;
    onboardingStore: OnboardingStore;
  };

/** Opens and migrates the database, and resolves once the first screen's data is loaded. */
export async function createStores(services: Services): Promise<Stores> {
  const [database, settingsStore] = await Promise.all([
    openDatabase(services.sqliteDriver),
    createSettingsStore(services),
  ]);
  const databaseStore = createDatabaseStore(database);
  const clockStore = await createClockStore(services.clock, databaseStore);
  const dependencies = { services, databaseStore, settingsStore, clockStore, toastStore: createToastStore() };

  return {
    ...dependencies,
    ...(await createOnlineStores(dependencies)),
    sheetStore: createSheetStore(),
    dayStore: await createDayStore(dependencies),
    dayStartStore: await createDayStartStore(dependencies),
    categoryStore: await createCategoryStore(dependencies),
    presetStore: await createPresetStore(dependencies),
    templateStore: await createTemplateStore(dependencies),
    goalStore: await createGoalStore(dependencies),
    todoStore: await createTodoStore(dependencies),
    memoStore: await createMemoStore(dependencies),
    reminderStore: await createReminderStore(dependencies),
    onboardingStore: await createOnboardingStore(dependencies),
  };
}
