import ChevronLeftIcon from '@material-symbols/svg-400/rounded/chevron_left.svg';
import ChevronRightIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

type PeriodStepperProps = {
  label: string;
  onStep: (direction: -1 | 1) => void;
  onPressLabel?: () => void;
  canStepForward?: boolean;
  previousLabel?: string;
  nextLabel?: string;
};

export function PeriodStepper({
  label,
  onStep,
  onPressLabel,
  canStepForward = true,
  previousLabel,
  nextLabel,
}: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton icon={ChevronLeftIcon} label={previousLabel ?? t('common.previous')} onPress={() => onStep(-1)} />
      {onPressLabel ? (
        <TextButton label={label} onPress={onPressLabel} style={styles.label} />
      ) : (
        <Text variant="bodyStrong" align="center" isCompact style={styles.label}>
          {label}
        </Text>
      )}
      <IconButton
        icon={ChevronRightIcon}
        label={nextLabel ?? t('common.next')}
        isDisabled={!canStepForward}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
