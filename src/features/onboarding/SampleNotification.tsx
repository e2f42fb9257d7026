import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaletteDonut } from '@/shared/appearance/PaletteDonut';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

const SAMPLE_RANGE = { startMin: 540, endMin: 720 };

/** Shows what a block's reminder looks like, before the system asks for permission. */
export function SampleNotification(): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();

  return (
    <Card style={styles.card}>
      <PaletteDonut palette={useTheme().palette} size={36} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{t('onboarding.notifications.sample')}</Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {formatTimeRange(SAMPLE_RANGE)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
