import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSessionStatus } from '@/shared/account/use-session-status';
import { SPACING } from '@/shared/theme/tokens';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { Banner } from '@/shared/ui/Banner';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { AccountSection } from './AccountSection';
import { BackupSection } from './BackupSection';
import { SignedOutView } from './SignedOutView';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSessionStatus();
  const signInAction = { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') };

  return (
    <Screen>
      <AppBar title={t('account.title')} leading={<BackButton />} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {status === 'signedOut' && <SignedOutView signInAction={signInAction} />}
        {status === 'expired' && <Banner isError message={t('account.expired')} action={signInAction} />}
        {status === 'signedIn' && <BackupSection />}
        {status !== 'signedOut' && <AccountSection />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
});
