import LanguageIcon from '@material-symbols/svg-400/rounded/language.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '@/domain/language';
import { useUpdateSettings } from '@/shared/appearance/use-update-settings';
import { ListRow } from '@/shared/ui/ListRow';
import { OptionSheet } from '@/shared/ui/OptionSheet';
import { useSetting } from '@/stores/hooks';

const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const language = useSetting('language');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={LanguageIcon}
        title={t('settings.language.title')}
        value={t(`settings.language.names.${language}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.language.title')}
          options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.language.names.${value}`) }))}
          value={language}
          onSelect={(value) => updateSettings({ language: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
