import { useMemo } from 'react';
import type { BlockContent } from '@/domain/block';
import { rebaseTemplateBlocks } from '@/domain/day-start';
import { listGaps } from '@/domain/minute-range';
import { getPaletteColor } from '@/domain/palette';
import { createSampleBlocks, STARTER_CATEGORIES } from '@/domain/starter-data';
import type { Arc } from '@/shared/donut-chart/ArcLayer';
import { useLanguage } from '@/shared/i18n/use-language';
import { useTheme } from '@/shared/theme/use-theme';

export type SampleDay = { blocks: (BlockContent & Arc)[]; arcs: Arc[] };

/** A typical day in the colours of `palette`. It does not read the categories, which onboarding has yet to create. */
export function useSampleDay(palette: readonly string[], dayStartHour = 0): SampleDay {
  const language = useLanguage();
  const { unrecorded } = useTheme().colors;

  return useMemo(() => {
    const blocks = rebaseTemplateBlocks(createSampleBlocks(language), { fromHour: 0, toHour: dayStartHour }).map(
      (block) => ({ ...block, color: getPaletteColor(palette, STARTER_CATEGORIES[block.categoryId].colorIndex) }),
    );
    return { blocks, arcs: [...listGaps(blocks).map((gap) => ({ ...gap, color: unrecorded })), ...blocks] };
  }, [language, dayStartHour, palette, unrecorded]);
}
