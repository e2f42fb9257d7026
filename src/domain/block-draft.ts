import type { BlockContent } from './block';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './logical-day';
import { getDuration, STEP_MINUTES } from './minute-range';
import type { Preset } from './preset';

/** The block editor's state. `content.endMin` exceeds 1440 when the block runs into the next day. */
export type BlockDraft = {
  content: BlockContent;
  /** Whether the user has accepted an end on the next day. */
  allowsNextDay: boolean;
  /** Whether the user has set the end itself, rather than a duration. */
  isEndPinned: boolean;
};

export type DraftUpdate = (draft: BlockDraft) => BlockDraft;

export const DURATION_CHOICES: readonly number[] = [15, 30, 60, 120, 180, 240, 360, 480];
export const MAX_END_MINUTE = 2 * MINUTES_PER_DAY;

export function createDraft(content: BlockContent): BlockDraft {
  return { content, allowsNextDay: content.endMin > MINUTES_PER_DAY, isEndPinned: false };
}

export function updateContent(draft: BlockDraft, changes: Partial<BlockContent>): BlockDraft {
  const content = { ...draft.content, ...changes };
  return { ...draft, content: { ...content, endMin: Math.min(content.endMin, MAX_END_MINUTE) } };
}

/** Keeps the duration, as calendars do, unless the user has already set the end. */
export function setStart(draft: BlockDraft, startMin: number): BlockDraft {
  const endMin = draft.isEndPinned ? draft.content.endMin : startMin + getDuration(draft.content);
  return updateContent(draft, { startMin, endMin: Math.max(endMin, startMin + STEP_MINUTES) });
}

export function setEnd(draft: BlockDraft, endMin: number): BlockDraft {
  const minEnd = draft.content.startMin + STEP_MINUTES;
  return { ...updateContent(draft, { endMin: Math.max(endMin, minEnd) }), isEndPinned: true };
}

/** `minute` counts from the day start, 0–1439. One that is not after the start is on the next day. */
export function setEndTimeOfDay(draft: BlockDraft, minute: number): BlockDraft {
  return setEnd(draft, minute > draft.content.startMin ? minute : minute + MINUTES_PER_DAY);
}

export function setDuration(draft: BlockDraft, durationMin: number): BlockDraft {
  return { ...updateContent(draft, { endMin: draft.content.startMin + durationMin }), isEndPinned: false };
}

export function applyPreset(draft: BlockDraft, { title, categoryId, notifyOffset, durationMin }: Preset): BlockDraft {
  return setDuration(updateContent(draft, { title, categoryId, notifyOffset }), durationMin);
}

export function setEndsNextDay(draft: BlockDraft, endsNextDay: boolean): BlockDraft {
  const isPastDayEnd = draft.content.endMin > MINUTES_PER_DAY;
  const nextDayEnd = isPastDayEnd ? draft.content.endMin : MINUTES_PER_DAY + MINUTES_PER_HOUR;
  const endMin = endsNextDay ? nextDayEnd : Math.min(draft.content.endMin, MINUTES_PER_DAY);
  return { ...updateContent(draft, { endMin }), allowsNextDay: endsNextDay };
}

export function isOvernight({ content, allowsNextDay }: BlockDraft): boolean {
  return allowsNextDay && content.endMin > MINUTES_PER_DAY;
}

/** Such a draft cannot be saved until the user accepts the next day or shortens it. */
export function needsNextDayConsent({ content, allowsNextDay }: BlockDraft): boolean {
  return !allowsNextDay && content.endMin > MINUTES_PER_DAY;
}
