import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenLegalPage } from '@/shared/navigation/use-open-legal-page';
import { TextButton } from '@/shared/ui/TextButton';

export function PrivacyLink(): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return <TextButton label={t('account.privacy')} variant="captionStrong" onPress={() => openLegalPage('privacy')} />;
}
