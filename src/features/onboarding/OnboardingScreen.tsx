import type { ReactElement } from 'react';
import { AppBar } from '@/shared/ui/AppBar';
import { Screen } from '@/shared/ui/Screen';

export function OnboardingScreen(): ReactElement {
  return (
    <Screen>
      <AppBar title="OnboardingScreen" />
    </Screen>
  );
}
