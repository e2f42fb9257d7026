import OpenIcon from '@material-symbols/svg-400/rounded/open_in_new.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaletteDonut } from '@/shared/appearance/PaletteDonut';
import { useOpenLegalPage } from '@/shared/navigation/use-open-legal-page';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { Icon } from '@/shared/ui/Icon';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { version } from '../../../package.json';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const navigation = useNavigation();
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen>
      <AppBar title={t('settings.about.title')} leading={<BackButton />} />
      <ScreenScrollView>
        <View style={styles.identity}>
          <PaletteDonut palette={palette} size={96} />
          <Text variant="title" style={styles.name}>
            {t('settings.about.name')}
          </Text>
          <Text align="center">{t('settings.about.tagline')}</Text>
          <Text variant="caption" color="textSecondary" selectable>
            {t('settings.about.version', { version })}
          </Text>
        </View>
        <RowGroup>
          {(['terms', 'privacy'] as const).map((page) => (
            <ListRow
              key={page}
              role="link"
              title={t(`settings.about.${page}`)}
              trailing={<Icon source={OpenIcon} size={18} color="textSecondary" />}
              onPress={() => openLegalPage(page)}
            />
          ))}
          <ListRow title={t('settings.about.licenses')} onPress={() => navigation.navigate('Licenses')} />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  name: { marginTop: SPACING.md },
});
