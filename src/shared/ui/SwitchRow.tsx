import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { LIGHT_COLORS, RADIUS } from '@/shared/theme/tokens';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';
import { useTheme } from '@/shared/theme/use-theme';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled' | 'style'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch, so it is one large target and one screen-reader stop. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const duration = useAnimationDuration();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration }) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.divider }]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: THUMB_SIZE + THUMB_TRAVEL + 4, padding: 2, borderRadius: RADIUS.pill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.2)',
  },
});
