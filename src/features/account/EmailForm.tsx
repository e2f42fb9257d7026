import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/api-error';
import { parseEmail } from '@/domain/sign-in';
import { PrivacyLink } from '@/shared/account/PrivacyLink';
import { getRequestErrorMessage } from '@/shared/account/request-error-message';
import { useLanguage } from '@/shared/i18n/use-language';
import { Button } from '@/shared/ui/Button';
import { TextField } from '@/shared/ui/TextField';
import { useStores } from '@/stores/stores-context';
import { FormHeading } from './FormHeading';

type EmailFormProps = { defaultEmail: string; onCodeSent: (email: string) => void };

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const { accountStore } = useStores();
  const language = useLanguage();
  const [text, setText] = useState(defaultEmail);
  const request = useMutation({
    async mutationFn(email: string | null) {
      if (email === null) throw new ApiError('invalid_email');
      await accountStore.getState().requestCode(email, language);
      return email;
    },
    onSuccess: onCodeSent,
  });

  function submit(): void {
    if (!request.isPending) request.mutate(parseEmail(text));
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (request.isError) request.reset();
  }

  return (
    <>
      <FormHeading title={t('account.email.title')} message={t('account.email.message')} />
      <TextField
        label={t('account.email.label')}
        defaultValue={defaultEmail}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        error={request.error && getRequestErrorMessage(request.error, t)}
        onChangeText={changeText}
        onSubmitEditing={submit}
      />
      <Button label={t('account.email.submit')} isLoading={request.isPending} onPress={submit} />
      <PrivacyLink />
    </>
  );
}
