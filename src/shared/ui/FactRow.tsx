import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

/** One computed observation, as a sentence beside an icon. */
export function FactRow({ icon, text }: { icon: IconSource; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon source={icon} size={21} color="textSecondary" />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
