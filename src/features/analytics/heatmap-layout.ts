import { HOURS_PER_DAY } from '@/domain/logical-day';
import { MIN_TOUCH_SIZE } from '@/shared/theme/tokens';

export const DATE_COLUMN_WIDTH = 56;
export const CELL_GAP = 2;

const CELL_RADIUS = 2.5;
const COMPACT_ROW_HEIGHT = 14;
/** Few rows grow to share this height. */
const TARGET_GRID_HEIGHT = 308;

export function getColumnWidth(contentWidth: number): number {
  return (contentWidth - DATE_COLUMN_WIDTH) / HOURS_PER_DAY;
}

export function getRowHeight(rowCount: number, isGroupedByMonth: boolean): number {
  if (isGroupedByMonth) return COMPACT_ROW_HEIGHT;
  return Math.min(MIN_TOUCH_SIZE, Math.max(COMPACT_ROW_HEIGHT, Math.floor(TARGET_GRID_HEIGHT / rowCount)));
}

/** The relative path commands of one rounded cell, to follow a move to its top left corner. */
export function createCellOutline(width: number, height: number): string {
  const radius = CELL_RADIUS;
  const innerWidth = (width - 2 * radius).toFixed(2);
  const innerHeight = height - 2 * radius;
  return [
    `m${radius} 0h${innerWidth}q${radius} 0 ${radius} ${radius}`,
    `v${innerHeight}q0 ${radius} -${radius} ${radius}`,
    `h-${innerWidth}q-${radius} 0 -${radius} -${radius}`,
    `v-${innerHeight}q0 -${radius} ${radius} -${radius}z`,
  ].join('');
}
