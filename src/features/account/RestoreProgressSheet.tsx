import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { useStores } from '@/stores/stores-context';

/** Covers the app during a restore, which would erase any edit made meanwhile. Only its button closes it. */
export function RestoreProgressSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { operation, cancelRestore } = useStore(useStores().backupStore);
  if (operation !== 'restore') return null;

  return (
    <Sheet
      title={t('backup.progress.restore')}
      onClose={() => undefined}
      header={
        <View style={styles.header}>
          <ActivityIndicator color={colors.accent} aria-hidden />
          <Text role="heading" variant="heading">
            {t('backup.progress.restore')}
          </Text>
        </View>
      }
      footer={
        <Button
          label={t('common.cancel')}
          variant="neutral"
          isDisabled={cancelRestore === null}
          onPress={() => cancelRestore?.()}
        />
      }
    >
      <Text color="textSecondary">{t('backup.restoreNotice')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
});
