import BlockIcon from '@material-symbols/svg-400/rounded/block.svg';
import UploadIcon from '@material-symbols/svg-400/rounded/cloud_upload.svg';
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

type AiConsentSheetProps = { onAgree: () => void; onClose: () => void };

export function AiConsentSheet({ onAgree, onClose }: AiConsentSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('ai.consent.title')}
      onClose={onClose}
      footer={<Button label={t('ai.consent.agree')} onPress={onAgree} />}
    >
      <Text>{t('ai.consent.recipient')}</Text>
      <RowGroup footnote={t('ai.consent.withdrawal')}>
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
