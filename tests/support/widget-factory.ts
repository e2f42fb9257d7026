import { groupBlocksByDate, type Block } from '@/domain/block';
import { buildWidgetPayloadInSteps } from '@/domain/widget-builder';
import type { WidgetInput } from '@/domain/widget-input';
import type { WidgetPayload } from '@/domain/widget-payload';
import { createWidgetMessages } from '@/features/widget/widget-messages';
import { createI18n } from '@/shared/i18n/create-i18n';
import { createFormatters, type FormatOptions } from '@/shared/i18n/formatters';

export const BLOCK_COLOR = '#1f6feb';
export const UNRECORDED_COLOR = '#e7e8eb';

export type WidgetOptions = Partial<FormatOptions> & { today?: string };

export function createWidgetInput(
  blocks: Block[],
  { today = '2026-03-10', language = 'en', use12h = false, dayStartHour = 0 }: WidgetOptions = {},
): WidgetInput {
  return {
    today,
    dayStartHour,
    blocksByDate: groupBlocksByDate(blocks),
    getCategoryColor: () => BLOCK_COLOR,
    colors: {
      background: '#ffffff',
      text: '#16181d',
      textSecondary: '#5c616b',
      textDisabled: '#a9adb5',
      unrecorded: UNRECORDED_COLOR,
    },
    formatters: createFormatters({ language, use12h, dayStartHour }),
    messages: createWidgetMessages(createI18n(language).t),
  };
}

export function buildWidgetPayload(input: WidgetInput): WidgetPayload {
  const steps = buildWidgetPayloadInSteps(input);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** `startHour` and `endHour` count from the day start. */
export function createWidgetBlock(title: string, startHour: number, endHour: number, date = '2026-03-10'): Block {
  const range = { startMin: Math.round(startHour * 60), endMin: Math.round(endHour * 60) };
  return { id: `${date}-${startHour}`, date, ...range, title, categoryId: 'work', notifyOffset: null, updatedAt: 0 };
}
