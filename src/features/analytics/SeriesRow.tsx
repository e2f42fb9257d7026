import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';

type SeriesRowProps = PropsWithChildren<{ marker: ReactNode; name: string; isArchived?: boolean }>;

/** The layout of a row under a chart. The figures in `children` wrap below a name that needs the room. */
export function SeriesRow({ marker, name, isArchived, children }: SeriesRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      {marker}
      <View style={styles.content}>
        <View style={styles.name}>
          <Text numberOfLines={2}>{name}</Text>
          {isArchived && (
            <Text variant="microRegular" color="textSecondary">
              {t('analytics.archived')}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  name: { flexGrow: 1, flexBasis: 88 },
});
