import type { BlockContent, NotifyOffset } from './block';
import { getDuration } from './minute-range';
import { RuleError } from './rule-error';

export type Preset = {
  id: string;
  title: string;
  categoryId: string;
  durationMin: number;
  notifyOffset: NotifyOffset | null;
};

export type PresetContent = Omit<Preset, 'id'>;

export function getPresetContent(block: BlockContent): PresetContent {
  const { title, categoryId, notifyOffset } = block;
  return { title, categoryId, durationMin: getDuration(block), notifyOffset };
}

/** Throws a `RuleError` when another of `presets` has the title and the category of `preset`. */
export function assertUniquePreset(preset: Preset, presets: readonly Preset[]): void {
  const isDuplicate = presets.some(
    ({ id, title, categoryId }) => id !== preset.id && title === preset.title && categoryId === preset.categoryId,
  );
  if (isDuplicate) throw new RuleError({ code: 'duplicateName', name: preset.title });
}
