import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const CHART_KINDS = ['trend', 'timeSlots', 'allocation'] as const;
export type ChartKind = (typeof CHART_KINDS)[number];

type ChartTabsProps = { value: ChartKind; onChange: (kind: ChartKind) => void };

export const ChartTabs = memo(function ChartTabs({ value, onChange }: ChartTabsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View role="tablist" style={[styles.bar, { borderColor: colors.divider }]}>
      {CHART_KINDS.map((kind) => {
        const isSelected = kind === value;
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(kind)}
            style={[styles.tab, isSelected && { borderColor: colors.text }]}
          >
            <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'text' : 'textSecondary'} isCompact>
              {t(`analytics.charts.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SCREEN_MARGIN, borderBottomWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
