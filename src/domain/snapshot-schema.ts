import { z } from 'zod';
import { NOTIFY_OFFSETS } from './block';
import { GOAL_TYPES } from './goal';
import { HOURS_PER_DAY } from './logical-day';
import { isValidDayRange, STEP_MINUTES } from './minute-range';
import { MOOD_LEVELS } from './mood';
import { preferencesSchema } from './settings';

/** Increase it with every change to the schemas below or to `preferencesSchema`. See docs/data.md. */
export const SNAPSHOT_FORMAT_VERSION = 1;

const id = z.string().min(1);
const date = z.iso.date();
const notifyOffset = z.literal(NOTIFY_OFFSETS).nullable();
const blockContent = { startMin: z.int(), endMin: z.int(), categoryId: id, title: z.string(), notifyOffset };
const memo = z.object({ id, date: date.nullable(), body: z.string(), updatedAt: z.int() });

/** A table follows the tables that it references. Text has no length limit, so that no stored text blocks a backup. */
export const RECORD_SCHEMAS = {
  categories: z.object({ id, name: z.string(), colorIndex: z.int().min(0), archived: z.boolean(), sortOrder: z.int() }),
  blocks: z.object({ id, date, ...blockContent, updatedAt: z.int() }).refine(isValidDayRange),
  moods: z.object({ date, level: z.literal(MOOD_LEVELS) }),
  presets: z.object({ id, title: z.string(), categoryId: id, durationMin: z.int().min(STEP_MINUTES), notifyOffset }),
  templates: z.object({ id, name: z.string(), defaultTodos: z.array(z.string()), createdAt: z.int() }),
  templateBlocks: z.object({ templateId: id, ...blockContent }).refine(isValidDayRange),
  templateUses: z.object({ id, templateId: id, date }),
  goalRevisions: z.object({
    id,
    effectiveFrom: date,
    categoryId: id,
    type: z.enum(GOAL_TYPES),
    valueMin: z.int().min(0),
    days: z.int().min(1).max(0b111_1111),
    active: z.boolean(),
    deleted: z.boolean(),
  }),
  todoGroups: z.object({ id, name: z.string(), sortOrder: z.int() }),
  todos: z.object({ id, groupId: id, text: z.string(), done: z.boolean(), date: date.nullable(), sortOrder: z.int() }),
  memos: memo,
  memoDrafts: memo,
};

/** The members of `data` that are not tables. */
export const snapshotHeaderSchema = z.object({
  settings: preferencesSchema,
  dayStartHour: z.int().min(0).lt(HOURS_PER_DAY),
  lastBlockSavedAt: z.int().nullable(),
});

export type SnapshotTable = keyof typeof RECORD_SCHEMAS;
export type SnapshotRecord<Table extends SnapshotTable> = z.infer<(typeof RECORD_SCHEMAS)[Table]>;
export type SnapshotTables = { [Table in SnapshotTable]: SnapshotRecord<Table>[] };
export type SnapshotData = z.infer<typeof snapshotHeaderSchema> & SnapshotTables;
export type Snapshot = { formatVersion: number; data: SnapshotData };

export const SNAPSHOT_TABLES = Object.keys(RECORD_SCHEMAS) as SnapshotTable[];
