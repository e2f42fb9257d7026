import BackIcon from '@material-symbols/svg-400/rounded/arrow_back_ios_new.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { IconButton } from '@/shared/ui/IconButton';

type StepHeaderProps = { stepIndex: number; stepCount: number; onBack: () => void };

export function StepHeader({ stepIndex, stepCount, onBack }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.header}>
      {stepIndex > 0 && (
        <IconButton icon={BackIcon} size={20} label={t('common.back')} onPress={onBack} style={styles.backButton} />
      )}
      <View
        accessible
        role="img"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
        style={styles.steps}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.step, { backgroundColor: index <= stepIndex ? colors.accent : colors.divider }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  backButton: { position: 'absolute', left: SPACING.sm },
  steps: { flexDirection: 'row', gap: 6 },
  step: { width: 28, height: 4, borderRadius: RADIUS.pill },
});
