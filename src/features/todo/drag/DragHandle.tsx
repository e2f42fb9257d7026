import DragIcon from '@material-symbols/svg-400/rounded/drag_indicator.svg';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { useDragController } from './drag-context';

/** Must start at the top of its row. Hidden from screen readers: the row offers them its own move actions. */
export function DragHandle({ rowKey }: { rowKey: string }): ReactElement {
  const { startDrag, updateDrag, endDrag } = useDragController();
  const touchStartY = useRef(0);
  const gesture = usePanGesture({
    runOnJS: true,
    // Smaller than the distance at which the list would claim the touch for scrolling.
    minDistance: 2,
    onBegin: (event) => {
      touchStartY.current = event.absoluteY;
    },
    onActivate: (event) => startDrag(rowKey, touchStartY.current, event.absoluteY - event.y),
    onUpdate: (event) => updateDrag(event.absoluteY),
    onDeactivate: (event) => endDrag(event.canceled),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden testID="drag-handle" style={styles.handle}>
        <Icon source={DragIcon} size={20} color="textDisabled" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_SIZE, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});
