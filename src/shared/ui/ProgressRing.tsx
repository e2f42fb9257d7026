import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { clamp } from '@/domain/math';
import { useTheme } from '@/shared/theme/use-theme';

type ProgressRingProps = PropsWithChildren<{
  size: number;
  thickness: number;
  /** From 0 to 1, clockwise from the top. */
  progress: number;
  color: string;
  /** A dot at a position from 0 to 1. */
  marker?: { position: number; color: string };
  /** Announced in place of `children`. Without it the ring is decorative. */
  label?: string;
}>;

export function ProgressRing({
  size,
  thickness,
  progress,
  color,
  marker,
  label,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  // The marker is wider than the stroke, and needs room outside it.
  const radius = size / 2 - thickness * 0.5 - 2;
  const circumference = 2 * Math.PI * radius;
  const markerAngle = 2 * Math.PI * (marker?.position ?? 0);
  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View style={{ width: size, height: size }} {...accessibilityProps}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Circle r={radius} fill="none" stroke={colors.unrecorded} strokeWidth={thickness} />
        {progress > 0 && (
          <Circle
            r={radius}
            fill="none"
            stroke={color}
            strokeWidth={thickness}
            strokeLinecap="round"
            strokeDasharray={[clamp(progress, 0, 1) * circumference, circumference]}
            transform="rotate(-90)"
          />
        )}
        {marker && (
          <Circle
            cx={radius * Math.sin(markerAngle)}
            cy={-radius * Math.cos(markerAngle)}
            r={thickness / 2 + 2}
            fill={marker.color}
          />
        )}
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
