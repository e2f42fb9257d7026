import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts, type BlockParts } from '@/domain/overnight';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useCopyActions } from '@/shared/templates/use-copy-actions';
import { Text } from '@/shared/ui/Text';
import { TargetDatesSheet } from './TargetDatesSheet';

/** Repeats one stored block on other dates. An overnight pair is copied whole. */
export function CopyBlockSheet({ parts, onClose }: { parts: BlockParts; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { copyBlock } = useCopyActions();
  const content = joinParts(parts);
  const details = [content.title, formatTimeRange(content)];
  if (parts.length > 1) details.push(t('day.intoNextDay'));

  return (
    <TargetDatesSheet
      title={t('templates.repeat.title')}
      contents={[content]}
      sourceDate={parts[0].date}
      getSubmitLabel={(count) => t('templates.repeat.submit', { count })}
      writeCopy={(target) => copyBlock(content, target)}
      onClose={onClose}
    >
      <Text variant="caption" color="textSecondary" align="center" isTabular>
        {details.join(' · ')}
      </Text>
    </TargetDatesSheet>
  );
}
