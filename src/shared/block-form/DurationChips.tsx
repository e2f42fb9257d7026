import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { DURATION_CHOICES } from '@/domain/block-draft';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { ChipGrid } from '@/shared/ui/ChipGrid';

/** Below this screen width, at normal text size, eight labels do not fit on one line. */
const MIN_SINGLE_ROW_WIDTH = 375;

type DurationChipsProps = { value: number; onChange: (durationMin: number) => void };

export function DurationChips({ value, onChange }: DurationChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const rowCount = useSafeAreaFrame().width / fontScale >= MIN_SINGLE_ROW_WIDTH ? 1 : 2;

  return (
    <ChipGrid
      label={t('blockEditor.duration')}
      options={DURATION_CHOICES}
      value={value}
      columnCount={DURATION_CHOICES.length / rowCount}
      formatOption={formatDuration}
      onChange={onChange}
    />
  );
}
