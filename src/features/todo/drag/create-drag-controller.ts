import type { SharedValue } from 'react-native-reanimated';
import { clamp } from '@/domain/math';
import type { Drag, DragController } from './drag-context';
import { findDropIndex, getAutoScrollStep } from './drag-geometry';

/** The list keeps this many viewports mounted on each side. A drag scrolls less, so its row is never unmounted. */
export const MOUNTED_VIEWPORT_COUNT = 4;
const ESTIMATED_ROW_HEIGHT = 48;

/** `top` is in window coordinates. */
export type Viewport = { top: number; height: number; scrollOffset: number; contentHeight: number };

export type DragHost = {
  drag: SharedValue<Drag | null>;
  /** The dragged row's distance from the top of the viewport. */
  overlayTop: SharedValue<number>;
  viewport: Viewport;
  getRowKeys(): string[];
  scrollTo(offset: number): void;
  onDraggedKeyChange(key: string | null): void;
  onDropIndexChange(): void;
  /** The rows stay where they were dragged until this resolves. */
  onDrop(fromIndex: number, toIndex: number): Promise<void>;
};

type Session = {
  drag: Drag;
  rowKeys: string[];
  startY: number;
  startRowTop: number;
  pointerY: number;
  startScrollOffset: number;
};

export function createDragController(host: DragHost): DragController {
  const { viewport } = host;
  const heightsByKey = new Map<string, number>();
  const getHeight = (key: string): number => heightsByKey.get(key) ?? ESTIMATED_ROW_HEIGHT;
  let session: Session | null = null;

  function updateDropIndex(current: Session): void {
    const pointerDistance = current.pointerY - current.startY;
    host.overlayTop.set(current.startRowTop + pointerDistance - viewport.top);
    const distance = pointerDistance + viewport.scrollOffset - current.startScrollOffset;
    // Row 0 is the first header, which nothing can go above.
    const toIndex = Math.max(1, findDropIndex(current.rowKeys.map(getHeight), current.drag.fromIndex, distance));
    if (toIndex === current.drag.toIndex) return;
    current.drag = { ...current.drag, toIndex };
    host.drag.set(current.drag);
    host.onDropIndexChange();
  }

  function scrollNearEdge(current: Session): void {
    if (session !== current) return;
    const step = getAutoScrollStep(current.pointerY - viewport.top, viewport.height);
    const maxDistance = (MOUNTED_VIEWPORT_COUNT - 1) * viewport.height;
    const offset = clamp(
      clamp(
        viewport.scrollOffset + step,
        current.startScrollOffset - maxDistance,
        current.startScrollOffset + maxDistance,
      ),
      0,
      Math.max(0, viewport.contentHeight - viewport.height),
    );
    if (step !== 0 && offset !== viewport.scrollOffset) {
      viewport.scrollOffset = offset;
      host.scrollTo(offset);
      updateDropIndex(current);
    }
    requestAnimationFrame(() => scrollNearEdge(current));
  }

  async function dropRow({ fromIndex, toIndex }: Drag, isCanceled: boolean): Promise<void> {
    if (!isCanceled && toIndex !== fromIndex) await host.onDrop(fromIndex, toIndex);
    if (session) return;
    host.drag.set(null);
    host.onDraggedKeyChange(null);
  }

  return {
    drag: host.drag,
    setRowHeight: (key, height) => heightsByKey.set(key, height),

    startDrag(key, pointerY, startRowTop) {
      const rowKeys = host.getRowKeys();
      const fromIndex = rowKeys.indexOf(key);
      const drag = { fromIndex, toIndex: fromIndex, rowHeight: getHeight(key) };
      session = { drag, rowKeys, startY: pointerY, startRowTop, pointerY, startScrollOffset: viewport.scrollOffset };
      host.overlayTop.set(startRowTop - viewport.top);
      host.drag.set(drag);
      host.onDraggedKeyChange(key);
      scrollNearEdge(session);
    },

    updateDrag(pointerY) {
      if (!session) return;
      session.pointerY = pointerY;
      updateDropIndex(session);
    },

    endDrag(isCanceled) {
      if (!session) return;
      const { drag } = session;
      session = null;
      void dropRow(drag, isCanceled);
    },
  };
}
