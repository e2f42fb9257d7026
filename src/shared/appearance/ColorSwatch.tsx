import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Touchable, type TouchableProps } from '@/shared/ui/Touchable';

type ColorSwatchProps = PropsWithChildren<
  Pick<TouchableProps, 'role' | 'aria-checked' | 'onPress'> & { color: string; 'aria-label': string }
>;

/** Lays out `ColorSwatch` children six to a row. */
export function SwatchGrid(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View style={styles.grid} {...props} />;
}

export function ColorSwatch({ color, children, ...touchableProps }: ColorSwatchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.swatch, { backgroundColor: color, borderColor: colors.divider }]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  target: { width: '16.66%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
