import PersonIcon from '@material-symbols/svg-400/rounded/account_circle.svg';
import DeleteIcon from '@material-symbols/svg-400/rounded/delete.svg';
import LogoutIcon from '@material-symbols/svg-400/rounded/logout.svg';
import WandIcon from '@material-symbols/svg-400/rounded/wand_stars.svg';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getRequestErrorMessage } from '@/shared/account/request-error-message';
import { useSessionStatus } from '@/shared/account/use-session-status';
import { AiConsentSheet } from '@/shared/ai/AiConsentSheet';
import { useUpdateSettings } from '@/shared/appearance/use-update-settings';
import { useTheme } from '@/shared/theme/use-theme';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { useConfirm } from '@/shared/ui/use-confirm';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { accountStore, toastStore } = useStores();
  const { showToast } = toastStore.getState();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const email = useSetting('email');
  const isSignedIn = useSessionStatus() === 'signedIn';
  const deletion = useMutation({
    mutationFn: () => accountStore.getState().deleteAccount(),
    onSuccess: () => showToast({ message: t('account.deletion.done') }),
    onError: (error) => showToast({ message: getRequestErrorMessage(error, t), isError: true }),
  });

  async function confirmSignOut(): Promise<void> {
    if (await confirm(t('account.signOut', { returnObjects: true }))) await accountStore.getState().signOut();
  }

  async function confirmDeletion(): Promise<void> {
    if (await confirm({ ...t('account.deletion', { returnObjects: true }), isDestructive: true })) deletion.mutate();
  }

  return (
    <>
      <RowGroup>
        {email !== null && <ListRow icon={PersonIcon} title={email} />}
        <AiConsentRow />
        <ListRow
          icon={LogoutIcon}
          title={t('account.signOut.confirmLabel')}
          trailing={null}
          onPress={() => runAction(confirmSignOut)}
        />
      </RowGroup>
      {isSignedIn && (
        <RowGroup>
          <ListRow
            icon={DeleteIcon}
            title={t('account.deletion.confirmLabel')}
            color="danger"
            disabled={deletion.isPending}
            trailing={deletion.isPending && <ActivityIndicator color={colors.danger} aria-hidden />}
            onPress={() => runAction(confirmDeletion)}
          />
        </RowGroup>
      )}
    </>
  );
}

function AiConsentRow(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const runAction = useRunAction();
  const { aiStore } = useStores();
  const [isAsking, setIsAsking] = useState(false);

  function grantConsent(providerName: string): void {
    setIsAsking(false);
    runAction(() => aiStore.getState().grantConsent(providerName));
  }

  return (
    <>
      <SwitchRow
        icon={WandIcon}
        title={t('ai.consent.switch')}
        isOn={useSetting('hasAiConsent')}
        onChange={(isOn) => (isOn ? setIsAsking(true) : updateSettings({ hasAiConsent: false }))}
      />
      {isAsking && <AiConsentSheet onAgree={grantConsent} onClose={() => setIsAsking(false)} />}
    </>
  );
}
