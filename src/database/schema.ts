import type { Kysely } from 'kysely';
import type { AiComment } from '@/domain/ai-comment';
import type { Block, BlockContent } from '@/domain/block';
import type { Category } from '@/domain/category';
import type { GoalRevision } from '@/domain/goal';
import type { Memo } from '@/domain/memo';
import type { Mood } from '@/domain/mood';
import type { Preset } from '@/domain/preset';
import type { TemplateUse } from '@/domain/template';
import type { Todo, TodoGroup } from '@/domain/todo';

/** SQLite stores a boolean as 0 or 1. */
export type Row<Record> = { [Key in keyof Record]: Record[Key] extends boolean ? number : Record[Key] };

/** The table has exactly one row. */
export type PlannerStateRow = {
  id: 1;
  dayStartHour: number;
  /** The number of committed writes to user data, over all launches. */
  changeCount: number;
  lastBlockSavedAt: number | null;
  /** Restored preferences as JSON, from the restore's commit until they are copied to the settings storage. */
  stagedSettings: string | null;
};

export type Schema = {
  plannerState: PlannerStateRow;
  categories: Row<Category>;
  blocks: Block;
  moods: Mood;
  presets: Preset;
  /** `defaultTodos` is a JSON array of strings. */
  templates: { id: string; name: string; defaultTodos: string; createdAt: number };
  templateBlocks: BlockContent & { templateId: string };
  templateUses: TemplateUse;
  goalRevisions: Row<GoalRevision>;
  todoGroups: TodoGroup;
  todos: Row<Todo>;
  memos: Memo;
  /** Memo text that is over the length limit, under the id of the memo that it will replace or become. */
  memoDrafts: Memo;
  aiComments: AiComment;
};

export type TableName = keyof Schema;

/** The database, or a transaction on it. */
export type Database = Kysely<Schema>;
