import type { ReactElement } from 'react';
import { OnlineSync } from '@/features/account/OnlineSync';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { ReminderSync } from '@/features/reminders/ReminderSync';
import { WidgetSync } from '@/features/widget/WidgetSync';
import { useSetting } from '@/stores/hooks';
import { AppSheets } from './AppSheets';
import { ClockSync } from './ClockSync';
import { RootNavigator } from './RootNavigator';

export function AppContent(): ReactElement {
  const isOnboarded = useSetting('installedAt') !== null;
  return (
    <>
      <ClockSync />
      {isOnboarded ? (
        <>
          <RootNavigator />
          <AppSheets />
          <ReminderSync />
          <OnlineSync />
          <WidgetSync />
        </>
      ) : (
        <OnboardingScreen />
      )}
    </>
  );
}
