import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ReportLevel } from '@/domain/report-period';

export type TabParamList = {
  Day: undefined;
  Analytics: undefined;
  Reports: { level: ReportLevel; date: string } | undefined;
  Todo: { date: string } | undefined;
  Memo: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Goals: undefined;
  GoalDetail: { goalId: string };
  Templates: undefined;
  TemplateDetail: { templateId: string };
  Presets: undefined;
  /** A journal entry by date, a free memo by id, or with neither a new free memo. */
  MemoEditor: { date?: string; memoId?: string };
  Settings: undefined;
  BackgroundSettings: undefined;
  PaletteSettings: undefined;
  CategorySettings: undefined;
  ReminderSettings: undefined;
  Subscription: undefined;
  About: undefined;
  Licenses: undefined;
  Account: undefined;
  SignIn: undefined;
};

type AppParamList = RootParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging requires an interface.
    interface RootParamList extends AppParamList {}
  }
}
