import BackIcon from '@material-symbols/svg-400/rounded/arrow_back_ios_new.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { estimateTextWidth } from '@/domain/text-width';
import { MAX_COMPACT_FONT_SCALE, SPACING, TYPOGRAPHY } from '@/shared/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

type AppBarProps = { title: string; leading?: ReactNode; trailing?: ReactNode };

/** Two icon buttons or one text button, at normal text size. */
const MAX_SIDE_WIDTH = 88;

/** A title too long for the centre takes all the space between the sides before it is ellipsised. */
export function AppBar({ title, leading, trailing }: AppBarProps): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const requiredWidth = (estimateTextWidth(title, TYPOGRAPHY.heading.fontSize) + 2 * MAX_SIDE_WIDTH) * scale;
  const isCentered = requiredWidth <= useSafeAreaFrame().width - 2 * SPACING.sm;

  return (
    <View style={styles.bar}>
      <View style={[styles.side, isCentered && styles.equalSide]}>{leading}</View>
      <Text
        role="heading"
        variant="heading"
        align="center"
        isCompact
        style={isCentered ? styles.title : styles.longTitle}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailingSide, isCentered && styles.equalSide]}>{trailing}</View>
    </View>
  );
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={BackIcon} size={20} label={t('common.back')} onPress={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  side: { minWidth: SPACING.md, flexDirection: 'row', alignItems: 'center' },
  equalSide: { flex: 1, minWidth: MAX_SIDE_WIDTH },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  longTitle: { flex: 1, marginHorizontal: SPACING.xs },
});
