import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { AdSlotProps } from '@/platform/ad-slot';

/** Reserves the space of a standard 320 × 50 banner. */
export function AdPlaceholder({ label, textColor, backgroundColor, fontFamily }: AdSlotProps): ReactElement {
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Text style={[styles.label, { color: textColor, fontFamily }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 50, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 13 },
});
