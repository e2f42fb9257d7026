import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { Services } from '@/platform/services';

export function App({ services }: { services: Services }): ReactElement {
  return <Text>{services.clock.getNow().toISOString()}</Text>;
}
