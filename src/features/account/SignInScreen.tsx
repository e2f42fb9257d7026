import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { AppBar, BackButton } from '@/shared/ui/AppBar';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { useSetting } from '@/stores/hooks';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState(useSetting('email') ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <AppBar title={t('account.signIn')} leading={<BackButton />} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <EmailForm defaultEmail={email} onCodeSent={showCodeForm} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
});
