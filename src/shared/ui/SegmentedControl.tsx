import LockIcon from '@material-symbols/svg-400/rounded/lock.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  /** A locked segment shows a padlock and still calls `onChange`. */
  options: readonly { value: Value; label: string; isLocked?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ options, value, onChange }: SegmentedControlProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();

  return (
    <View role="radiogroup" style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.field }]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.isLocked ? `${option.label}, ${t('common.premium')}` : option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: isDark ? colors.divider : colors.surface }]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                isCompact
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.isLocked && <Icon source={LockIcon} size={13} color="textSecondary" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  track: { position: 'absolute', top: 3, bottom: 3, left: 0, right: 0, borderRadius: RADIUS.field },
  target: { flexGrow: 1, flexShrink: 1, height: MIN_TOUCH_SIZE, paddingVertical: 6 },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.field - 2,
  },
  label: { flexShrink: 1 },
});
