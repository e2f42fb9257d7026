import type { ReactElement } from 'react';
import { AppBar } from '@/shared/ui/AppBar';
import { Screen } from '@/shared/ui/Screen';

export function TemplatesScreen(): ReactElement {
  return (
    <Screen>
      <AppBar title="TemplatesScreen" />
    </Screen>
  );
}
