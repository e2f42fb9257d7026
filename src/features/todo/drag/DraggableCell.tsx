import { useContext, type ReactElement } from 'react';
import { StyleSheet, View, type CellRendererProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FLOATING_SHADOW } from '@/shared/theme/tokens';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';
import { useTheme } from '@/shared/theme/use-theme';
import { DraggedKeyContext, useDragController } from './drag-context';

/** Follows the finger when its row is dragged, and moves aside when the dragged row passes it. */
export function DraggableCell({
  item,
  index,
  cellKey: _cellKey,
  children,
  onLayout,
  style,
  ...viewProps
}: CellRendererProps<{ key: string }>): ReactElement {
  const { colors } = useTheme();
  const duration = useAnimationDuration();
  const { drag, distance, setRowHeight } = useDragController();
  const isDragged = useContext(DraggedKeyContext) === item.key;

  const offsetStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (!current || isDragged) return { transform: [{ translateY: current ? distance.get() : 0 }] };
    const { fromIndex, toIndex, rowHeight } = current;
    const direction = Number(toIndex <= index && index < fromIndex) - Number(fromIndex < index && index <= toIndex);
    return { transform: [{ translateY: withTiming(direction * rowHeight, { duration }) }] };
  });

  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        setRowHeight(item.key, event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
      style={[style, isDragged && styles.draggedCell]}
    >
      <Animated.View style={[isDragged && [styles.draggedRow, { backgroundColor: colors.surface }], offsetStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  draggedCell: { zIndex: 1 },
  draggedRow: { boxShadow: FLOATING_SHADOW },
});
