import { useTranslation } from 'react-i18next';
import type { BlockContent } from '@/domain/block';
import { splitAtDayEnd } from '@/domain/overnight';
import { useFormatters } from '@/shared/i18n/use-formatters';

/** Returns a function that explains where a template puts the second part of `content`, if it has one. */
export function useWrapNote(): (content: BlockContent) => string | undefined {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();

  return (content) => {
    const [, wrappedPart] = splitAtDayEnd(content);
    return wrappedPart && t('templates.wrapNote', { range: formatTimeRange(wrappedPart) });
  };
}
