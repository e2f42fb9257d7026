import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getBlockParts } from '@/domain/overnight';
import { Text } from '@/shared/ui/Text';
import { useLoadedBlocks } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

/** Shown when `date` holds one part of an overnight pair, because saving or copying it takes only that part. */
export function OvernightNote({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const blocksByDate = useStore(useStores().dayStore, (state) => state.blocksByDate);
  const hasOvernightPart = useLoadedBlocks(date).some((block) => getBlockParts(block, blocksByDate).length > 1);
  if (!hasOvernightPart) return null;

  return (
    <Text variant="caption" color="textSecondary">
      {t('templates.overnightNote')}
    </Text>
  );
}
