import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useLanguage } from '@/shared/i18n/use-language';
import { useStores } from '@/stores/stores-context';

export type LegalPage = 'terms' | 'privacy';

/** Returns a function that opens one of the server's pages in the browser, in the app's language. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { t } = useTranslation();
  const { services, toastStore } = useStores();
  const language = useLanguage();

  return (page) => {
    Linking.openURL(`${services.apiBaseUrl}/${page}?lang=${language}`).catch(() =>
      toastStore.getState().showToast({ message: t('settings.about.linkFailed'), isError: true }),
    );
  };
}
