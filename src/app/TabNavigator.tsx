import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AnalyticsScreen } from '@/features/analytics/AnalyticsScreen';
import { DayScreen } from '@/features/day/DayScreen';
import { MemoScreen } from '@/features/memo/MemoScreen';
import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { TodoScreen } from '@/features/todo/TodoScreen';
import type { TabParamList } from '@/shared/navigation/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Day" component={DayScreen} />
      <Tab.Screen name="Analytics" component={AnalyticsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Todo" component={TodoScreen} />
      <Tab.Screen name="Memo" component={MemoScreen} />
    </Tab.Navigator>
  );
}
