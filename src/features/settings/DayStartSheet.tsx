import LaterIcon from '@material-symbols/svg-400/rounded/add.svg';
import EarlierIcon from '@material-symbols/svg-400/rounded/remove.svg';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_DAY_START_HOUR } from '@/domain/day-start';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@/domain/logical-day';
import { SampleDayChart } from '@/shared/appearance/SampleDayChart';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { useFeatureAccess } from '@/shared/premium/use-feature-access';
import { RADIUS, SPACING } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { IconButton } from '@/shared/ui/IconButton';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';
import { useSubmit } from '@/shared/ui/use-submit';
import { useDayStartHour } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';

export function DayStartSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatClockTime } = useFormatters();
  const { dayStartStore, toastStore } = useStores();
  const { hasAccess, requireAccess } = useFeatureAccess('dayStart');
  const storedHour = useDayStartHour();
  const [hour, setHour] = useState(storedHour);
  const [isSaving, setIsSaving] = useState(false);
  const time = formatClockTime(hour * MINUTES_PER_HOUR);
  const isDefault = hour === DEFAULT_DAY_START_HOUR;

  const { submit, errorMessage } = useSubmit(async () => {
    setIsSaving(true);
    await dayStartStore
      .getState()
      .changeDayStart(hour)
      .finally(() => setIsSaving(false));
    onClose();
    toastStore.getState().showToast({ message: t('settings.dayStart.changed', { time }) });
  });

  function stepHour(hourCount: number): void {
    setHour((hour + hourCount + HOURS_PER_DAY) % HOURS_PER_DAY);
  }

  return (
    <Sheet
      title={t('settings.dayStart.title')}
      // A block editor opened before the change commits would save minutes relative to the old day start.
      onClose={() => !isSaving && onClose()}
      hasUnsavedChanges={hour !== storedHour && !isSaving}
      headerTrailing={
        <TextButton
          label={t('settings.dayStart.reset')}
          variant="body"
          isDisabled={isDefault || isSaving}
          onPress={() => setHour(DEFAULT_DAY_START_HOUR)}
          style={styles.resetButton}
        />
      }
      footer={
        <>
          {errorMessage && <Banner isError message={errorMessage} />}
          <Button
            label={t('common.save')}
            isDisabled={hour === storedHour}
            isLoading={isSaving}
            onPress={isDefault ? submit : () => requireAccess(submit)}
          />
        </>
      }
    >
      <View style={[styles.stepper, { backgroundColor: colors.field }]}>
        <IconButton
          icon={EarlierIcon}
          label={t('settings.dayStart.earlier')}
          isDisabled={isSaving}
          onPress={() => stepHour(-1)}
        />
        <Text variant="title" isTabular isCompact aria-live="polite">
          {time}
        </Text>
        <IconButton
          icon={LaterIcon}
          label={t('settings.dayStart.later')}
          isDisabled={isSaving}
          onPress={() => stepHour(1)}
        />
      </View>
      {!hasAccess && <Banner message={t('settings.dayStart.lapsed', { time: formatClockTime(0) })} />}
      <SampleDayChart size={250} dayStartHour={hour} />
      <Text variant="caption" color="textSecondary">
        {t('settings.dayStart.message')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  resetButton: { paddingRight: SPACING.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
