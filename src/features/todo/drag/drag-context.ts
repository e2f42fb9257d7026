import { createContext, useContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

export type Drag = {
  fromIndex: number;
  toIndex: number;
  /** The height of the dragged row, by which the rows that it passes move aside. */
  rowHeight: number;
};

/** What the cells and handles of a `DraggableList` share. Positions are in window coordinates. */
export type DragController = {
  drag: SharedValue<Drag | null>;
  setRowHeight(key: string, height: number): void;
  startDrag(key: string, pointerY: number, rowTop: number): void;
  updateDrag(pointerY: number): void;
  endDrag(isCanceled: boolean): void;
};

export const DragControllerContext = createContext<DragController | null>(null);

/** The key of the row that is being dragged. */
export const DraggedKeyContext = createContext<string | null>(null);

export function useDragController(): DragController {
  const controller = useContext(DragControllerContext);
  if (!controller) throw new Error('useDragController must be called inside a DraggableList');
  return controller;
}
