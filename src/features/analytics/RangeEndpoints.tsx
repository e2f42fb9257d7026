import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '@/domain/calendar-date';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type RangeEndpointsProps = { range: DateRange; value: keyof DateRange; onChange: (endpoint: keyof DateRange) => void };

/** Shows both ends of `range`, and chooses the one that the calendar edits. */
export function RangeEndpoints({ range, value, onChange }: RangeEndpointsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateRange } = useFormatters();

  return (
    <View role="radiogroup" style={styles.row}>
      {(['from', 'to'] as const).map((endpoint) => (
        <Touchable
          key={endpoint}
          role="radio"
          aria-checked={endpoint === value}
          onPress={() => onChange(endpoint)}
          style={[
            styles.field,
            { backgroundColor: colors.field },
            endpoint === value && { borderColor: colors.accent },
          ]}
        >
          <Text variant="micro" color={endpoint === value ? 'accent' : 'textSecondary'} isCompact>
            {t(endpoint === 'from' ? 'analytics.customRange.start' : 'analytics.customRange.end')}
          </Text>
          <Text variant="bodyStrong">{formatDateRange({ from: range[endpoint], to: range[endpoint] }, true)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: {
    flex: 1,
    padding: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
