import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

type ProgressBarProps = {
  /** Drawn end to end. Each `share` is a fraction of the full width. */
  segments: readonly { share: number; color: string }[];
  height?: number;
};

/** Decorative: the text beside it carries the values. */
export function ProgressBar({ segments, height = 6 }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { height, backgroundColor: colors.unrecorded }]}>
      {segments.map(({ share, color }, index) => (
        <View key={index} style={{ width: `${share * 100}%`, backgroundColor: color }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill, overflow: 'hidden' },
});
