import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useLanguage } from '@/shared/i18n/use-language';
import { TextButton } from '@/shared/ui/TextButton';
import { useStores } from '@/stores/stores-context';

export function PrivacyLink(): ReactElement {
  const { t } = useTranslation();
  const url = `${useStores().services.apiBaseUrl}/privacy?lang=${useLanguage()}`;
  return <TextButton label={t('account.privacy')} variant="captionStrong" onPress={() => void Linking.openURL(url)} />;
}
