import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import type { Point } from '@/domain/donut-geometry';

const ACTIVATION_DISTANCE = 8;

type ScrubAreaProps = PropsWithChildren<ViewProps> & {
  /** Both receive a point relative to the area's top left corner. A drag can leave the area. */
  onTap: (point: Point) => void;
  onScrub: (point: Point) => void;
};

/** Reports taps and drags that start horizontally. A vertical drag still scrolls the screen. */
export function ScrubArea({ onTap, onScrub, ...viewProps }: ScrubAreaProps): ReactElement {
  const tapGesture = useTapGesture({ runOnJS: true, maxDistance: ACTIVATION_DISTANCE, onActivate: onTap });
  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: onScrub,
  });

  return (
    <GestureDetector gesture={useCompetingGestures(panGesture, tapGesture)} touchAction="pan-y">
      <View {...viewProps} />
    </GestureDetector>
  );
}
