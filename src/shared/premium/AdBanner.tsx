import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FONTS } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { useStores } from '@/stores/stores-context';
import { useFeatureAccess } from './use-feature-access';

/** Renders nothing for premium users. */
export function AdBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { AdSlot } = useStores().services;
  const { hasAccess: isAdFree } = useFeatureAccess('adFree');
  if (isAdFree) return null;

  return (
    <AdSlot
      label={t('common.advertisement')}
      textColor={colors.textSecondary}
      backgroundColor={colors.field}
      fontFamily={FONTS.regular}
    />
  );
}
