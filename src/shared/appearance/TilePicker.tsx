import CheckIcon from '@material-symbols/svg-400/rounded/check.svg';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type TilePickerProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; preview: ReactNode; backgroundColor?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A radio group of captioned previews, four to a row. */
export function TilePicker<Value>({ label, options, value, onChange }: TilePickerProps<Value>): ReactElement {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.tile, { backgroundColor: option.backgroundColor ?? colors.surface }]}>
              {option.preview}
              <View
                style={[
                  styles.border,
                  isSelected ? { borderColor: colors.accent, borderWidth: 2 } : { borderColor: colors.divider },
                ]}
              />
              {isSelected && (
                <View style={[styles.check, { backgroundColor: colors.accent }]}>
                  <Icon source={CheckIcon} size={16} color="onAccent" />
                </View>
              )}
            </View>
            <Text variant={isSelected ? 'micro' : 'microRegular'} color={isSelected ? 'accent' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  option: { width: '25%', alignItems: 'center', gap: SPACING.xs },
  tile: {
    width: '88%',
    maxWidth: 84,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  border: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card, borderWidth: 1 },
  check: { position: 'absolute', top: -4, right: -4, padding: 2, borderRadius: RADIUS.pill },
});
