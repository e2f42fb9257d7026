import CloudIcon from '@material-symbols/svg-400/rounded/cloud.svg';
import UploadIcon from '@material-symbols/svg-400/rounded/cloud_upload.svg';
import DownloadIcon from '@material-symbols/svg-400/rounded/cloud_download.svg';
import WandIcon from '@material-symbols/svg-400/rounded/wand_stars.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { SPACING } from '@/shared/theme/tokens';
import { Badge } from '@/shared/ui/Badge';
import type { Action } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';

export function SignedOutView({ signInAction }: { signInAction: Action }): ReactElement {
  const { t } = useTranslation();
  const premiumBadge = useFeatureAccess('backupUpload').hasAccess ? null : <Badge label={t('common.premium')} />;

  return (
    <View>
      <EmptyState icon={CloudIcon} title={t('account.signedOut.title')} message={t('account.signedOut.message')} />
      <Button {...signInAction} style={styles.button} />
      <RowGroup footnote={t('account.signedOut.footnote')}>
        <ListRow icon={UploadIcon} title={t('account.signedOut.backup')} trailing={premiumBadge} />
        <ListRow icon={WandIcon} title={t('account.signedOut.ai')} trailing={premiumBadge} />
        <ListRow icon={DownloadIcon} title={t('account.signedOut.restore')} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: SPACING.xl },
});
