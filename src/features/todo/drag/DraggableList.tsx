import { createContext, useContext, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type FlatListProps,
  type ListRenderItemInfo,
  type NativeScrollEvent,
} from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { useStableCallback } from '@/features/todo/use-stable-callback';
import { useStores } from '@/stores/stores-context';
import { createDragController, MOUNTED_VIEWPORT_COUNT, type Viewport } from './create-drag-controller';
import { DragControllerContext, DraggedKeyContext, type Drag } from './drag-context';
import { DraggableCell } from './DraggableCell';
import { DragOverlay } from './DragOverlay';

type DraggableListProps<Row> = Omit<FlatListProps<string>, 'data' | 'renderItem'> & {
  rows: readonly Row[];
  renderRow: (row: Row, index: number) => ReactElement;
  listRef: RefObject<FlatList<string> | null>;
  /** Must not reject. */
  onDrop: (fromIndex: number, toIndex: number) => Promise<void>;
};

const RenderRowContext = createContext<(index: number) => ReactNode>(() => null);

function RowContent({ index }: { index: number }): ReactNode {
  return useContext(RenderRowContext)(index);
}

function renderItem({ index }: ListRenderItemInfo<string>): ReactElement {
  return <RowContent index={index} />;
}

function extractKey(rowKey: string): string {
  return rowKey;
}

/**
 * A virtualized list whose rows can be dragged by a `DragHandle`. react-native-sortables would mount every row.
 *
 * The `FlatList` receives only the row keys, and the rows read their content from a context. So a change inside a row
 * renders neither the list nor its cells, as long as the other props keep their identity.
 */
export function DraggableList<Row extends { key: string }>({
  rows,
  listRef,
  renderRow,
  onDrop,
  ...listProps
}: DraggableListProps<Row>): ReactElement {
  const { haptics } = useStores().services;
  const containerRef = useRef<View>(null);
  const selectRowKeys = useShallow((listRows: readonly Row[]) => listRows.map(({ key }) => key));
  const rowKeys = selectRowKeys(rows);
  const getRowKeys = useStableCallback(() => rowKeys);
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

  const draggedIndex = draggedKey === null ? -1 : rowKeys.indexOf(draggedKey);
  const renderRowAt = (index: number): ReactElement => renderRow(rows[index]!, index);
  const trackScrollOffset = useStableCallback(({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => {
    // During a drag the controller sets the offset, and these events lag behind it.
    if (draggedKey === null) viewport.scrollOffset = nativeEvent.contentOffset.y;
  });
  const trackContentHeight = useStableCallback((_width: number, height: number) => {
    viewport.contentHeight = height;
  });

  function measureViewport(): void {
    containerRef.current?.measureInWindow((_left, top, _width, height) => Object.assign(viewport, { top, height }));
  }

  return (
    <View ref={containerRef} onLayout={measureViewport} style={styles.container}>
      <DragControllerContext value={controller}>
        <DraggedKeyContext value={draggedKey}>
          <RenderRowContext value={renderRowAt}>
            <FlatList
              {...listProps}
              ref={listRef}
              data={rowKeys}
              keyExtractor={extractKey}
              renderItem={renderItem}
              CellRendererComponent={DraggableCell}
              windowSize={2 * MOUNTED_VIEWPORT_COUNT + 1}
              // Android would detach a dragged row when its cell scrolls out of view, which cancels the gesture.
              removeClippedSubviews={false}
              scrollEventThrottle={16}
              onScroll={trackScrollOffset}
              onContentSizeChange={trackContentHeight}
            />
          </RenderRowContext>
        </DraggedKeyContext>
        {draggedIndex >= 0 && <DragOverlay top={overlayTop}>{renderRowAt(draggedIndex)}</DragOverlay>}
      </DragControllerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
