import { useContext, type ReactElement } from 'react';
import { StyleSheet, View, type CellRendererProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAnimationDuration } from '@/shared/theme/use-animation-duration';
import { DraggedKeyContext, useDragController } from './drag-context';

/** Is invisible while its row is dragged, and moves aside when the dragged row passes it. */
export function DraggableCell({
  item: rowKey,
  index,
  cellKey: _cellKey,
  children,
  onLayout,
  ...viewProps
}: CellRendererProps<string>): ReactElement {
  const duration = useAnimationDuration();
  const { drag, setRowHeight } = useDragController();
  const isDragged = useContext(DraggedKeyContext) === rowKey;

  const offsetStyle = useAnimatedStyle(() => {
    const current = drag.get();
    if (!current) return { transform: [{ translateY: 0 }] };
    const { fromIndex, toIndex, rowHeight } = current;
    const direction = Number(toIndex <= index && index < fromIndex) - Number(fromIndex < index && index <= toIndex);
    return { transform: [{ translateY: withTiming(direction * rowHeight, { duration }) }] };
  });

  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        setRowHeight(rowKey, event.nativeEvent.layout.height);
        onLayout?.(event);
      }}
    >
      <Animated.View collapsable={false} style={[isDragged && styles.invisible, offsetStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  invisible: { opacity: 0 },
});
