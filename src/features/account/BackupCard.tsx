import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Card } from '@/shared/ui/Card';
import { Icon, type IconSource } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

type BackupCardProps = PropsWithChildren<{ icon: IconSource; title: string; message: string; isBusy?: boolean }>;

export function BackupCard({ icon, title, message, isBusy, children }: BackupCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.header}>
        <View style={[styles.iconCircle, { backgroundColor: colors.accentSubtle }]}>
          {isBusy ? (
            <ActivityIndicator color={colors.accent} aria-hidden />
          ) : (
            <Icon source={icon} size={26} color="accent" />
          )}
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconCircle: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  titles: { flex: 1, gap: 2 },
});
