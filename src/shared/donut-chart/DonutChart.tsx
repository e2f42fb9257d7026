import { createContext, useContext, useMemo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Ring } from '@/domain/donut-geometry';

export type DonutDimensions = {
  /** The width and height of the chart. */
  size: number;
  /** The space outside the ring, for hour marks and the tip of the hand. */
  margin?: number;
  /** The inner radius as a fraction of the outer one. */
  holeRatio?: number;
};

type DonutChartProps = PropsWithChildren<DonutDimensions & { center?: ReactNode }>;

const RingContext = createContext<Ring | null>(null);

export function getRing({ size, margin = 0, holeRatio = 0.56 }: DonutDimensions): Ring {
  const outerRadius = size / 2 - margin;
  return { outerRadius, innerRadius: outerRadius * holeRatio };
}

export function useRing(): Ring {
  const ring = useContext(RingContext);
  if (!ring) throw new Error('useRing requires a DonutChart ancestor');
  return ring;
}

/** The frame that layers draw in, bottom to top, with the origin at the centre. The drawing is decorative. */
export function DonutChart({ size, margin, holeRatio, center, children }: DonutChartProps): ReactElement {
  const ring = useMemo(() => getRing({ size, margin, holeRatio }), [size, margin, holeRatio]);

  return (
    <View style={{ width: size, height: size }}>
      <RingContext value={ring}>
        <Svg
          width={size}
          height={size}
          viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
          aria-hidden
          style={styles.svg}
        >
          {children}
        </Svg>
        {center && (
          <View style={[styles.center, { paddingHorizontal: size / 2 - ring.innerRadius * 0.86 }]}>{center}</View>
        )}
      </RingContext>
    </View>
  );
}

const styles = StyleSheet.create({
  svg: { pointerEvents: 'none' },
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
