import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

export function TitledCard({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
