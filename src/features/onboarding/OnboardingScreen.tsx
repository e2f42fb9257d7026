import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { clamp } from '@/domain/math';
import { BUILT_IN_PALETTE_IDS } from '@/domain/palette';
import { PalettePicker } from '@/shared/appearance/PalettePicker';
import { SampleDayChart } from '@/shared/appearance/SampleDayChart';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useLanguage } from '@/shared/i18n/use-language';
import { NotificationCard } from '@/shared/notifications/NotificationCard';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Screen, ScreenScrollView } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { useSubmit } from '@/shared/ui/use-submit';
import { useStores } from '@/stores/stores-context';
import { FormatStep } from './FormatStep';
import { StepHeader } from './StepHeader';

const STEPS = ['format', 'palette', 'notifications'] as const;

/** The height of the screen outside the chart, on the tallest step. */
const CONTROLS_HEIGHT = 480;
const MIN_CHART_SIZE = 210;
const SAMPLE_BLOCK_RANGE = { startMin: 540, endMin: 720 };

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { onboardingStore, services } = useStores();
  const frame = useSafeAreaFrame();
  const language = useLanguage();
  const { formatTimeRange } = useFormatters();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex]!;

  // The first step ends the onboarding only through its restore button.
  const completion = useSubmit(() =>
    onboardingStore.getState().completeOnboarding(language, { requestsRestore: step === 'format' }),
  );
  // The planner works without notifications, so a refused or failed request must not stop the onboarding.
  const requestPermission = (): void =>
    void services.notifier.requestPermission().then(completion.submit, completion.submit);

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return (
    <Screen>
      <StepHeader stepIndex={stepIndex} stepCount={STEPS.length} onBack={() => setStepIndex(stepIndex - 1)} />
      <ScreenScrollView key={step} contentContainerStyle={styles.content}>
        <View style={styles.titles}>
          <Text role="heading" variant="title" align="center">
            {t(`onboarding.${step}.title`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`onboarding.${step}.message`)}
          </Text>
        </View>
        <SampleDayChart size={clamp(frame.height - CONTROLS_HEIGHT, MIN_CHART_SIZE, frame.width - SCREEN_MARGIN)} />
        {step === 'format' && <FormatStep />}
        {step === 'palette' && <PalettePicker paletteIds={BUILT_IN_PALETTE_IDS} />}
        {step === 'notifications' && !completion.errorMessage && (
          <NotificationCard title={t('onboarding.notifications.sample')} body={formatTimeRange(SAMPLE_BLOCK_RANGE)} />
        )}
      </ScreenScrollView>
      <View style={styles.footer}>
        {completion.errorMessage && (
          <View style={styles.error}>
            <Banner isError message={completion.errorMessage} />
          </View>
        )}
        {step === 'notifications' ? (
          <>
            <Button label={t('onboarding.notifications.allow')} onPress={requestPermission} />
            <TextButton label={t('onboarding.notifications.skip')} color="textSecondary" onPress={completion.submit} />
          </>
        ) : (
          <Button label={t('onboarding.continue')} onPress={() => setStepIndex(stepIndex + 1)} />
        )}
        {step === 'format' && <TextButton label={t('onboarding.restore')} onPress={completion.submit} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between', paddingHorizontal: SCREEN_MARGIN },
  titles: { gap: SPACING.xs },
  error: { marginBottom: SPACING.sm },
  footer: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
