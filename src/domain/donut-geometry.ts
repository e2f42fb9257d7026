import { MINUTES_PER_DAY } from './logical-day';

/** Coordinates are relative to the donut's centre, with y pointing down. */
export type Point = { x: number; y: number };

export type Ring = { innerRadius: number; outerRadius: number };

/** Radians clockwise from the top, where the day starts. */
export function getAngle(minute: number): number {
  'worklet';
  return (minute / MINUTES_PER_DAY) * 2 * Math.PI;
}

export function getPoint(minute: number, radius: number): Point {
  'worklet';
  const angle = getAngle(minute);
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** The fractional minute, in [0, 1440), in whose direction `point` lies. */
export function getMinuteAtPoint({ x, y }: Point): number {
  'worklet';
  const turns = Math.atan2(x, -y) / (2 * Math.PI);
  return ((turns + 1) % 1) * MINUTES_PER_DAY;
}

export function isPointOnRing({ x, y }: Point, { innerRadius, outerRadius }: Ring): boolean {
  'worklet';
  const radius = Math.hypot(x, y);
  return innerRadius <= radius && radius <= outerRadius;
}
