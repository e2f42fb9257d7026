import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANGUAGES } from '@/domain/language';
import { useUpdateSettings } from '@/shared/appearance/use-update-settings';
import { useLanguage } from '@/shared/i18n/use-language';
import { SPACING } from '@/shared/theme/tokens';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

/** Choosing the device's own language keeps the setting on "System", so the app goes on following the device. */
export function FormatStep(): ReactElement {
  const { t } = useTranslation();
  const { deviceLocale } = useStores().services;
  const updateSettings = useUpdateSettings();

  return (
    <View style={styles.controls}>
      <SegmentedControl
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.language.names.${value}`) }))}
        value={useLanguage()}
        onChange={(language) =>
          updateSettings({ language: language === deviceLocale.getLanguage() ? 'system' : language })
        }
      />
      <SegmentedControl
        options={[
          { value: false, label: t('onboarding.format.hours24') },
          { value: true, label: t('onboarding.format.hours12') },
        ]}
        value={useSetting('use12h')}
        onChange={(use12h) => updateSettings({ use12h })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
});
