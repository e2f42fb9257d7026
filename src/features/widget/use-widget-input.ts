import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listBlocks } from '@/database/blocks';
import { groupBlocksByDate } from '@/domain/block';
import { getWidgetBlockRange } from '@/domain/widget-builder';
import type { WidgetInput } from '@/domain/widget-input';
import { useCategoryLookup } from '@/shared/category/use-category-lookup';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useTheme } from '@/shared/theme/use-theme';
import { useDayStartHour, useToday } from '@/stores/hooks';
import { useDatabaseQuery } from '@/stores/use-database-query';
import { createWidgetMessages } from './widget-messages';

/** Everything that the widgets depend on, or null while the blocks are loading. */
export function useWidgetInput(): WidgetInput | null {
  const today = useToday();
  const dayStartHour = useDayStartHour();
  const { getCategoryColor } = useCategoryLookup();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { t } = useTranslation();
  const { data, isPlaceholderData } = useDatabaseQuery({
    key: ['widgetBlocks', today],
    tables: ['blocks'],
    read: async (database) => groupBlocksByDate(await listBlocks(database, getWidgetBlockRange(today))),
  });
  const blocksByDate = isPlaceholderData ? undefined : data;

  return useMemo(() => {
    if (!blocksByDate) return null;
    const messages = createWidgetMessages(t);
    return { today, dayStartHour, blocksByDate, getCategoryColor, colors, formatters, messages };
  }, [today, dayStartHour, blocksByDate, getCategoryColor, colors, formatters, t]);
}
