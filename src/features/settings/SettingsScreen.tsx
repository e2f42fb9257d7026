import AccountIcon from '@material-symbols/svg-400/rounded/account_circle.svg';
import AnimationIcon from '@material-symbols/svg-400/rounded/animation.svg';
import CategoryIcon from '@material-symbols/svg-400/rounded/category.svg';
import BackgroundIcon from '@material-symbols/svg-400/rounded/format_paint.svg';
import InfoIcon from '@material-symbols/svg-400/rounded/info.svg';
import NotificationIcon from '@material-symbols/svg-400/rounded/notifications.svg';
import PaletteIcon from '@material-symbols/svg-400/rounded/palette.svg';
import ClockIcon from '@material-symbols/svg-400/rounded/schedule.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSessionStatus } from '@/shared/account/use-session-status';
import { PaletteDonut } from '@/shared/appearance/PaletteDonut';
import { useUpdateSettings } from '@/shared/appearance/use-update-settings';
import { RestorePurchasesRow } from '@/shared/premium/RestorePurchasesRow';
import { usePlanStatus } from '@/shared/premium/use-plan-status';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { useCategories, useSetting } from '@/stores/hooks';
import { DayStartRow } from './DayStartRow';
import { LanguageRow } from './LanguageRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const { plan, remainingTrialDays } = usePlanStatus();
  const sessionStatus = useSessionStatus();
  const email = useSetting('email');
  const activeCategoryCount = useCategories().filter(({ archived }) => !archived).length;

  return (
    <Screen>
      <AppBar title={t('settings.title')} leading={<BackButton />} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <RowGroup>
          <ListRow
            isStrong
            leading={<PaletteDonut palette={palette} size={40} />}
            title={t('paywall.title')}
            subtitle={t(`settings.plan.${plan}`, { count: remainingTrialDays })}
            onPress={() => navigation.navigate('Subscription')}
            style={styles.planRow}
          />
        </RowGroup>
        <RowGroup title={t('settings.sections.planner')}>
          <ListRow
            icon={CategoryIcon}
            title={t('categories.title')}
            value={String(activeCategoryCount)}
            onPress={() => navigation.navigate('CategorySettings')}
          />
          <DayStartRow />
          <ListRow
            icon={NotificationIcon}
            title={t('settings.notifications')}
            onPress={() => navigation.navigate('ReminderSettings')}
          />
        </RowGroup>
        <RowGroup title={t('settings.sections.appearance')}>
          <ListRow
            icon={BackgroundIcon}
            title={t('settings.background.title')}
            value={t(`settings.background.names.${useSetting('background')}`)}
            onPress={() => navigation.navigate('BackgroundSettings')}
          />
          <ListRow
            icon={PaletteIcon}
            title={t('settings.palette.title')}
            value={t(`settings.palette.names.${useSetting('paletteId')}`)}
            onPress={() => navigation.navigate('PaletteSettings')}
          />
          <LanguageRow />
          <SwitchRow
            icon={ClockIcon}
            title={t('settings.use12h')}
            isOn={useSetting('use12h')}
            onChange={(use12h) => updateSettings({ use12h })}
          />
          <SwitchRow
            icon={AnimationIcon}
            title={t('settings.animations')}
            isOn={useSetting('animations')}
            onChange={(animations) => updateSettings({ animations })}
          />
        </RowGroup>
        <RowGroup title={t('settings.sections.general')}>
          <ListRow
            icon={AccountIcon}
            title={t('settings.account.title')}
            subtitle={(sessionStatus === 'signedIn' && email) || t(`settings.account.${sessionStatus}`)}
            onPress={() => navigation.navigate('Account')}
          />
          <RestorePurchasesRow />
          <ListRow icon={InfoIcon} title={t('settings.about.title')} onPress={() => navigation.navigate('About')} />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  planRow: { paddingVertical: SPACING.md },
});
