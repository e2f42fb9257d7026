import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStores } from '@/stores/stores-context';
import { useStableCallback } from '@/features/todo/use-stable-callback';
import { createDragController, MOUNTED_VIEWPORT_COUNT, type Viewport } from './create-drag-controller';
import { DragControllerContext, DraggedKeyContext, type Drag } from './drag-context';
import { DraggableCell } from './DraggableCell';
import { DragOverlay } from './DragOverlay';

type DraggableListProps<Row> = Omit<FlatListProps<Row>, 'data' | 'renderItem'> & {
  data: readonly Row[];
  renderRow: (row: Row, index: number) => ReactElement;
  listRef: RefObject<FlatList<Row> | null>;
  /** Must not reject. */
  onDrop: (fromIndex: number, toIndex: number) => Promise<void>;
};

/** A virtualized list whose rows can be dragged by a `DragHandle`. react-native-sortables would mount every row. */
export function DraggableList<Row extends { key: string }>({
  listRef,
  renderRow,
  onDrop,
  ...listProps
}: DraggableListProps<Row>): ReactElement {
  const { haptics } = useStores().services;
  const containerRef = useRef<View>(null);
  const getRowKeys = useStableCallback(() => listProps.data.map((row) => row.key));
  const dropRow = useStableCallback(onDrop);
  const [draggedKey, setDraggedKey] = useState<string | null>(null);
  const [viewport] = useState<Viewport>({ top: 0, height: 0, scrollOffset: 0, contentHeight: 0 });
  const drag = useSharedValue<Drag | null>(null);
  const overlayTop = useSharedValue(0);
  const [controller] = useState(() =>
    createDragController({
      drag,
      overlayTop,
      viewport,
      getRowKeys,
      scrollTo: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
      onDraggedKeyChange(key) {
        if (key !== null) haptics.trigger('impact');
        setDraggedKey(key);
      },
      onDropIndexChange: () => haptics.trigger('selection'),
      onDrop: dropRow,
    }),
  );

  const draggedRow = draggedKey === null ? undefined : listProps.data.find((row) => row.key === draggedKey);

  function measureViewport(): void {
    containerRef.current?.measureInWindow((_left, top, _width, height) => Object.assign(viewport, { top, height }));
  }

  return (
    <View ref={containerRef} onLayout={measureViewport} style={styles.container}>
      <DragControllerContext value={controller}>
        <DraggedKeyContext value={draggedKey}>
          <FlatList
            {...listProps}
            ref={listRef}
            renderItem={({ item, index }) => renderRow(item, index)}
            CellRendererComponent={DraggableCell}
            windowSize={2 * MOUNTED_VIEWPORT_COUNT + 1}
            // Android would detach a dragged row when its cell scrolls out of view, which cancels the gesture.
            removeClippedSubviews={false}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => {
              // During a drag the controller sets the offset, and these events lag behind it.
              if (draggedKey === null) viewport.scrollOffset = nativeEvent.contentOffset.y;
            }}
            onContentSizeChange={(_width, height) => (viewport.contentHeight = height)}
          />
        </DraggedKeyContext>
        {draggedRow && (
          <DragOverlay top={overlayTop}>{renderRow(draggedRow, listProps.data.indexOf(draggedRow))}</DragOverlay>
        )}
      </DragControllerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
