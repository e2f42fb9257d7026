import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { NotificationContent } from '@/domain/local-notification';
import { PaletteDonut } from '@/shared/appearance/PaletteDonut';
import { SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

type NotificationCardProps = NotificationContent & { style?: StyleProp<ViewStyle> };

/** A picture of a system notification. */
export function NotificationCard({ title, body, style }: NotificationCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <PaletteDonut palette={useTheme().palette} size={36} />
      <View style={styles.content}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={4}>
          {body}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1 },
});
