import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/use-theme';

export const Divider = memo(function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.divider }} />;
});
