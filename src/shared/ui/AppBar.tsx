import BackIcon from '@material-symbols/svg-400/rounded/arrow_back_ios_new.svg';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/shared/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

type AppBarProps = { title: string; leading?: ReactNode; trailing?: ReactNode };

/** A long title leaves the centre for an empty side before it is ellipsised. */
export function AppBar({ title, leading, trailing }: AppBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={[styles.side, !!leading && styles.occupiedSide]}>{leading}</View>
      <Text role="heading" variant="heading" align="center" isCompact style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailingSide, !!trailing && styles.occupiedSide]}>{trailing}</View>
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
  side: { flex: 1, minWidth: SPACING.md, flexDirection: 'row', alignItems: 'center' },
  occupiedSide: { minWidth: 88 },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
