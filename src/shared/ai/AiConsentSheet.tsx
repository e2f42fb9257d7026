import BlockIcon from '@material-symbols/svg-400/rounded/block.svg';
import UploadIcon from '@material-symbols/svg-400/rounded/cloud_upload.svg';
import WandIcon from '@material-symbols/svg-400/rounded/wand_stars.svg';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PrivacyLink } from '@/shared/account/PrivacyLink';
import { SPACING } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { useStores } from '@/stores/stores-context';
import { AiErrorBanner } from './AiErrorBanner';

type AiConsentSheetProps = { onAgree: (providerName: string) => void; onClose: () => void };

/** The user can agree only once the server has named the provider. */
export function AiConsentSheet({ onAgree, onClose }: AiConsentSheetProps): ReactElement {
  const { t } = useTranslation();
  const providerQuery = useQuery({
    queryKey: ['aiProviderName'],
    queryFn: useStores().aiStore.getState().getProviderName,
    gcTime: 0,
    retry: false,
  });
  const providerName = providerQuery.data;

  return (
    <Sheet
      title={t('ai.consent.title')}
      onClose={onClose}
      footer={
        providerQuery.isError ? (
          <AiErrorBanner error={providerQuery.error} onRetry={() => void providerQuery.refetch()} />
        ) : (
          <Button
            label={t('ai.consent.agree')}
            isDisabled={providerName === undefined}
            onPress={() => providerName !== undefined && onAgree(providerName)}
          />
        )
      }
    >
      <Text>{t('ai.consent.introduction')}</Text>
      <RowGroup footnote={t('ai.consent.withdrawal')}>
        <ListRow
          icon={WandIcon}
          isStrong
          title={t('ai.consent.provider')}
          subtitle={providerName ?? t(providerQuery.isError ? 'ai.consent.providerUnavailable' : 'common.loading')}
          style={styles.row}
        />
        <ListRow
          icon={UploadIcon}
          isStrong
          title={t('ai.consent.sentTitle')}
          subtitle={t('ai.consent.sent')}
          style={styles.row}
        />
        <ListRow
          icon={BlockIcon}
          isStrong
          title={t('ai.consent.unsentTitle')}
          subtitle={t('ai.consent.unsent')}
          style={styles.row}
        />
      </RowGroup>
      <PrivacyLink />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
