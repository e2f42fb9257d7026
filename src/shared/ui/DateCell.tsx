import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { useToday } from '@/stores/hooks';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const DATE_RING_SIZE = 38;

export type DateCellProps = {
  date: string;
  /** `checkbox` where several dates can be selected, and `button` where none can. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  /** A tinted disc, for a marked date or one inside a selected range. */
  isHighlighted?: boolean;
  isDisabled?: boolean;
  /** Drawn around the number, `DATE_RING_SIZE` wide: usually a `MiniDonut`. */
  ring?: ReactNode;
  /** Announced after the date: what the highlight or the ring means. */
  description?: string;
  onPress?: (date: string) => void;
};

/** One date in the week strip or a month calendar. */
export function DateCell({
  date,
  role = 'radio',
  isSelected = false,
  isHighlighted,
  isDisabled,
  ring,
  description,
  onPress,
}: DateCellProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const isToday = useToday() === date;
  const restingColor = isDisabled ? 'textDisabled' : isToday || isHighlighted ? 'accent' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-label={[formatDate(date), description].filter(Boolean).join(', ')}
      disabled={isDisabled || !onPress}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      {ring && <View style={styles.ring}>{ring}</View>}
      <View
        style={[
          styles.disc,
          !!ring && styles.discInsideRing,
          isHighlighted && { backgroundColor: colors.accentSubtle, borderColor: colors.accent },
          isSelected && { backgroundColor: isToday ? colors.accent : colors.text, borderColor: 'transparent' },
        ]}
      >
        <Text
          variant="captionStrong"
          color={isSelected ? 'surface' : restingColor}
          isCompact
          style={isToday && !isSelected && styles.today}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', width: DATE_RING_SIZE, height: DATE_RING_SIZE },
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  discInsideRing: { width: 26, height: 26, borderWidth: 0 },
  today: { textDecorationLine: 'underline' },
});
