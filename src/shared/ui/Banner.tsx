import ErrorIcon from '@material-symbols/svg-400/rounded/error.svg';
import InfoIcon from '@material-symbols/svg-400/rounded/info.svg';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { estimateTextWidth } from '@/domain/text-width';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './use-announcement';

const ICON_SIZE = 18;

export type Action = { label: string; onPress: () => void };

type BannerProps = {
  message: string;
  isError?: boolean;
  icon?: IconSource;
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

/** The action moves to its own line when the message would need more than about two lines beside it. */
export function Banner({ message, isError, icon, action, style }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const color = isError ? 'danger' : 'accent';
  const { fontScale } = useWindowDimensions();
  const twoLineWidth =
    ICON_SIZE + SPACING.sm + 0.6 * estimateTextWidth(message, TYPOGRAPHY.caption.fontSize * fontScale);
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: isError ? colors.dangerSubtle : colors.accentSubtle }, style]}>
      <View style={[styles.message, { flexBasis: twoLineWidth }]}>
        <Icon source={icon ?? (isError ? ErrorIcon : InfoIcon)} size={ICON_SIZE} color={color} />
        <Text
          role={isError ? 'alert' : undefined}
          variant="caption"
          color={isError ? 'danger' : 'text'}
          style={styles.text}
        >
          {message}
        </Text>
      </View>
      {action && <TextButton {...action} variant="captionStrong" color={color} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    alignContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
  },
  message: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The touch target reaches into the banner's padding.
  action: { marginVertical: -SPACING.md },
  text: { flex: 1 },
});
