import type { ReactElement } from 'react';
import { AppBar } from '@/shared/ui/AppBar';
import { Screen } from '@/shared/ui/Screen';

export function ReportsScreen(): ReactElement {
  return (
    <Screen>
      <AppBar title="ReportsScreen" />
    </Screen>
  );
}
