import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseSignInCode } from '@/domain/sign-in';
import { getRequestErrorMessage } from '@/shared/account/request-error-message';
import { useLanguage } from '@/shared/i18n/use-language';
import { FONTS } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { TextButton } from '@/shared/ui/TextButton';
import { TextField } from '@/shared/ui/TextField';
import { useStores } from '@/stores/stores-context';
import { FormHeading } from './FormHeading';
import { useCountdown } from './use-countdown';

const RESEND_DELAY_SECONDS = 30;

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accountStore, services } = useStores();
  const language = useLanguage();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState<string | null>(null);
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [resendCount, setResendCount] = useState(0);

  const signIn = useMutation({
    mutationFn: (digits: string) => accountStore.getState().signIn(email, digits),
    onSettled: (_data, error) => services.haptics.trigger(error ? 'error' : 'success'),
  });
  const resend = useMutation({
    mutationFn: () => accountStore.getState().requestCode(email, language),
    onSuccess() {
      restart();
      changeText('');
      setResendCount((count) => count + 1);
    },
  });

  function submit(digits: string | null): void {
    setIsIncomplete(digits === null);
    // A callback of `mutate` does not run after the user has left this screen.
    if (digits !== null && !signIn.isPending) signIn.mutate(digits, { onSuccess: () => navigation.goBack() });
  }

  function changeText(text: string): void {
    const digits = parseSignInCode(text);
    setCode(digits);
    setIsIncomplete(false);
    if (signIn.isError) signIn.reset();
    if (digits !== null && digits !== code) submit(digits);
  }

  return (
    <>
      <FormHeading title={t('account.code.title')} message={t('account.code.message', { email })} />
      <TextField
        key={resendCount}
        label={t('account.code.label')}
        placeholder="––––––"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        error={isIncomplete ? t('account.code.incomplete') : signIn.error && getRequestErrorMessage(signIn.error, t)}
        onChangeText={changeText}
        onSubmitEditing={() => submit(code)}
        style={styles.code}
      />
      <Button label={t('account.code.submit')} isLoading={signIn.isPending} onPress={() => submit(code)} />
      {resend.isSuccess && <Banner message={t('account.code.resent')} />}
      {resend.isError && <Banner isError message={getRequestErrorMessage(resend.error, t)} />}
      <View>
        <TextButton
          label={
            remainingSeconds > 0 ? t('account.code.resendIn', { seconds: remainingSeconds }) : t('account.code.resend')
          }
          isDisabled={remainingSeconds > 0 || resend.isPending}
          onPress={() => resend.mutate()}
        />
        <TextButton
          label={t('account.code.changeEmail')}
          variant="body"
          color="textSecondary"
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 26,
    fontFamily: FONTS.semiBold,
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});
