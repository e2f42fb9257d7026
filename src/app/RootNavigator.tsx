import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AccountScreen } from '@/features/account/AccountScreen';
import { SignInScreen } from '@/features/account/SignInScreen';
import { CategorySettingsScreen } from '@/features/categories/CategorySettingsScreen';
import { GoalDetailScreen } from '@/features/goals/GoalDetailScreen';
import { GoalsScreen } from '@/features/goals/GoalsScreen';
import { MemoEditorScreen } from '@/features/memo/MemoEditorScreen';
import { PresetsScreen } from '@/features/presets/PresetsScreen';
import { ReminderSettingsScreen } from '@/features/reminders/ReminderSettingsScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { BackgroundSettingsScreen } from '@/features/settings/BackgroundSettingsScreen';
import { LicensesScreen } from '@/features/settings/LicensesScreen';
import { PaletteSettingsScreen } from '@/features/settings/PaletteSettingsScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SubscriptionScreen } from '@/features/subscription/SubscriptionScreen';
import { TemplateDetailScreen } from '@/features/templates/TemplateDetailScreen';
import { TemplatesScreen } from '@/features/templates/TemplatesScreen';
import type { RootParamList } from '@/shared/navigation/routes';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  const isAnimated = useAnimationDuration() > 0;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: isAnimated ? 'default' : 'none' }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Goals" component={GoalsScreen} />
      <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="TemplateDetail" component={TemplateDetailScreen} />
      <Stack.Screen name="Presets" component={PresetsScreen} />
      <Stack.Screen name="MemoEditor" component={MemoEditorScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BackgroundSettings" component={BackgroundSettingsScreen} />
      <Stack.Screen name="PaletteSettings" component={PaletteSettingsScreen} />
      <Stack.Screen name="CategorySettings" component={CategorySettingsScreen} />
      <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
