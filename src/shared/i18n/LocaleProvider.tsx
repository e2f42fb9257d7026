import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDayStartHour, useSetting } from '@/stores/hooks';
import { createI18n } from './create-i18n';
import { createFormatters } from './formatters';
import { FormattersContext } from './use-formatters';
import { useLanguage } from './use-language';

export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const language = useLanguage();
  const use12h = useSetting('use12h');
  const dayStartHour = useDayStartHour();
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters({ language, use12h, dayStartHour }),
    [language, use12h, dayStartHour],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
