import type { ReactElement } from 'react';
import { AppBar } from '@/shared/ui/AppBar';
import { Screen } from '@/shared/ui/Screen';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <AppBar title="SignInScreen" />
    </Screen>
  );
}
