import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useIsShortScreen } from '@/shared/theme/use-is-short-screen';
import { useTheme } from '@/shared/theme/use-theme';
import type { Action } from './Banner';
import { Button } from './Button';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{ icon: IconSource; title: string; message: string; action?: Action }>;

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  // On a short screen the icon would push the button out of view.
  const hasIcon = !useIsShortScreen();

  return (
    <View style={styles.container}>
      {hasIcon && (
        <View style={[styles.iconCircle, { backgroundColor: colors.accentSubtle }]}>
          <Icon source={icon} size={32} color="accent" />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  iconCircle: { padding: SPACING.lg, marginBottom: SPACING.sm, borderRadius: RADIUS.pill },
  message: { maxWidth: 300 },
  action: { marginTop: SPACING.md },
});
