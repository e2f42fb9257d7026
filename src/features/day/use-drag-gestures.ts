import { useEffect } from 'react';
import { GestureStateManager, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getDraggedRange, getDragMode, getMinuteOffset, type DragMode, type DragTarget } from '@/domain/block-drag';
import { getMinuteAtPoint, getPoint, isPointOnRing, type Point, type Ring } from '@/domain/donut-geometry';
import { containsMinute, type MinuteRange } from '@/domain/minute-range';

type Options = {
  ring: Ring;
  /** The distance from the view's top-left corner to the donut's centre, on both axes. */
  radius: number;
  targets: readonly DragTarget[];
  selectedTarget: DragTarget | undefined;
  isDragging: boolean;
  onStart: (target: DragTarget) => void;
  onStep: (range: MinuteRange) => void;
  onRelease: (blockId: string, range: MinuteRange) => void;
};

type DragGestures = { longPressDrag: PanGesture; handleDrag: PanGesture; liveRange: SharedValue<MinuteRange> };

type Drag = { target: DragTarget; mode: DragMode; lastMinute: number; offsetMinutes: number };

const LONG_PRESS_DURATION_MS = 350;
const HANDLE_TOUCH_RADIUS = 28;

function createDrag(target: DragTarget, mode: DragMode | null, point: Point): Drag | null {
  'worklet';
  return mode && { target, mode, lastMinute: getMinuteAtPoint(point), offsetMinutes: 0 };
}

function findArcDrag(point: Point, ring: Ring, targets: readonly DragTarget[]): Drag | null {
  'worklet';
  const minute = getMinuteAtPoint(point);
  const target = isPointOnRing(point, ring) ? targets.find((range) => containsMinute(range, minute)) : undefined;
  return target ? createDrag(target, getDragMode(target, minute), point) : null;
}

/** The nearer handle wins, because those of a short block overlap. */
function findHandleDrag(point: Point, ring: Ring, target: DragTarget): Drag | null {
  'worklet';
  const start = getPoint(target.startMin, ring.outerRadius);
  const end = getPoint(target.endMin, ring.outerRadius);
  const startDistance = target.isStartFixed ? Infinity : Math.hypot(point.x - start.x, point.y - start.y);
  const endDistance = target.isEndFixed ? Infinity : Math.hypot(point.x - end.x, point.y - end.y);
  if (Math.min(startDistance, endDistance) > HANDLE_TOUCH_RADIUS) return null;
  return createDrag(target, startDistance < endDistance ? 'start' : 'end', point);
}

/** Both gestures run on the UI thread, and fail at once on a touch that is not theirs so that it can swipe or scroll. */
export function useDragGestures(options: Options): DragGestures {
  const { ring, radius, targets, selectedTarget, isDragging, onStart, onStep, onRelease } = options;
  const drag = useSharedValue<Drag | null>(null);
  const liveRange = useSharedValue<MinuteRange>({ startMin: 0, endMin: 0 });

  // Outside a drag the arc follows the stored block, which changes on Undo and stays put when a write fails.
  useEffect(() => {
    if (selectedTarget && !isDragging) {
      liveRange.set({ startMin: selectedTarget.startMin, endMin: selectedTarget.endMin });
    }
  }, [liveRange, selectedTarget, isDragging]);

  /** Runs in `onBegin`: `onTouchesDown` precedes the BEGAN state, before which a gesture cannot be failed everywhere. */
  function prepareDrag(event: Point & { handlerTag: number }, gestureKind: 'longPress' | 'handle'): void {
    'worklet';
    const point = { x: event.x - radius, y: event.y - radius };
    const handleDrag = selectedTarget ? findHandleDrag(point, ring, selectedTarget) : null;
    const nextDrag = handleDrag ?? findArcDrag(point, ring, targets);
    drag.set(nextDrag);
    if (!nextDrag || gestureKind !== (handleDrag ? 'handle' : 'longPress')) GestureStateManager.fail(event.handlerTag);
  }

  function startDrag(): void {
    'worklet';
    const target = drag.get()?.target;
    if (!target) return;
    liveRange.set({ startMin: target.startMin, endMin: target.endMin });
    scheduleOnRN(onStart, target);
  }

  function updateDrag({ x, y }: Point): void {
    'worklet';
    const current = drag.get();
    if (!current) return;
    const minute = getMinuteAtPoint({ x: x - radius, y: y - radius });
    const offsetMinutes = current.offsetMinutes + getMinuteOffset(current.lastMinute, minute);
    drag.set({ ...current, lastMinute: minute, offsetMinutes });

    const range = getDraggedRange(current.target, current.mode, offsetMinutes);
    if (range.startMin === liveRange.get().startMin && range.endMin === liveRange.get().endMin) return;
    liveRange.set(range);
    scheduleOnRN(onStep, range);
  }

  function finishDrag({ canceled }: { canceled: boolean }): void {
    'worklet';
    const target = drag.get()?.target;
    if (target) scheduleOnRN(onRelease, target.id, canceled ? target : liveRange.get());
  }

  const longPressDrag = usePanGesture({
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    // With the default, a swipe whose first step equals the touch slop activates the pan without a long press.
    minDistance: radius,
    onBegin: (event) => prepareDrag(event, 'longPress'),
    onActivate: startDrag,
    onUpdate: updateDrag,
    onDeactivate: finishDrag,
  });
  const handleDrag = usePanGesture({
    enabled: selectedTarget !== undefined,
    minDistance: 2,
    onBegin: (event) => prepareDrag(event, 'handle'),
    onActivate: startDrag,
    onUpdate: updateDrag,
    onDeactivate: finishDrag,
  });

  return { longPressDrag, handleDrag, liveRange };
}
