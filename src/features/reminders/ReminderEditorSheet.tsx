import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTES_PER_DAY } from '@/domain/logical-day';
import { STEP_MINUTES } from '@/domain/minute-range';
import {
  DEFAULT_REMINDER_SETTINGS,
  MAX_REMINDER_TEXT_LENGTH,
  parseReminderText,
  type ReminderKind,
  type ReminderSetting,
} from '@/domain/reminder-settings';
import { normalizeLine } from '@/domain/text';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { SPACING } from '@/shared/theme/tokens';
import { Button } from '@/shared/ui/Button';
import { MinuteSlider } from '@/shared/ui/MinuteSlider';
import { Sheet } from '@/shared/ui/Sheet';
import { SwitchRow } from '@/shared/ui/SwitchRow';
import { TextButton } from '@/shared/ui/TextButton';
import { TextField } from '@/shared/ui/TextField';
import { useSubmit } from '@/shared/ui/use-submit';
import { useSetting } from '@/stores/hooks';
import { useStores } from '@/stores/stores-context';
import { NotificationPreview } from './NotificationPreview';
import { useScheduleText } from './use-schedule-text';

/** Where the slider starts when the missing-input reminder is given a time. */
const INITIAL_FIXED_CLOCK_MINUTE = 19 * 60;

export function ReminderEditorSheet({ kind, onClose }: { kind: ReminderKind; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { reminderStore } = useStores();
  const stored: ReminderSetting = useSetting('reminders')[kind];
  const defaults: ReminderSetting = DEFAULT_REMINDER_SETTINGS[kind];
  const defaultText = t(`reminders.defaultTexts.${kind}`);
  const storedText = stored.text ?? defaultText;

  const [clockMinute, setClockMinute] = useState(stored.clockMinute);
  const [text, setText] = useState(storedText);
  // The text field is uncontrolled, so Reset fills it by remounting it.
  const [resetCount, setResetCount] = useState(0);
  const schedule = useScheduleText(kind, clockMinute);

  const { submit, errorMessage, clearError } = useSubmit(async () => {
    await reminderStore.getState().updateReminder(kind, { clockMinute, text: parseReminderText(text, defaultText) });
    onClose();
  });

  function changeText(nextText: string): void {
    setText(nextText);
    clearError();
  }

  function resetToDefaults(): void {
    setClockMinute(defaults.clockMinute);
    changeText(defaultText);
    setResetCount(resetCount + 1);
  }

  return (
    <Sheet
      title={t(`reminders.names.${kind}`)}
      onClose={onClose}
      hasUnsavedChanges={text !== storedText || clockMinute !== stored.clockMinute}
      headerTrailing={
        <TextButton
          label={t('reminders.editor.reset')}
          variant="body"
          isDisabled={text === defaultText && clockMinute === defaults.clockMinute}
          onPress={resetToDefaults}
          style={styles.resetButton}
        />
      }
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <TextField
        key={resetCount}
        label={t('reminders.editor.text')}
        defaultValue={resetCount === 0 ? storedText : defaultText}
        placeholder={defaultText}
        lengthLimit={MAX_REMINDER_TEXT_LENGTH}
        error={errorMessage}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        onChangeText={changeText}
        style={styles.input}
      />
      {kind === 'missingInput' && (
        <SwitchRow
          title={t('reminders.editor.usesFixedTime')}
          isOn={clockMinute !== undefined}
          onChange={(isOn) => setClockMinute(isOn ? INITIAL_FIXED_CLOCK_MINUTE : undefined)}
          style={styles.switchRow}
        />
      )}
      {clockMinute !== undefined && (
        <MinuteSlider
          label={t('reminders.editor.time')}
          value={clockMinute}
          valueText={formatClockTime(clockMinute)}
          min={0}
          max={MINUTES_PER_DAY - STEP_MINUTES}
          timeSelection={{ clockMinute, onSelect: setClockMinute }}
          onChange={setClockMinute}
        />
      )}
      <NotificationPreview kind={kind} text={normalizeLine(text) || null} caption={schedule} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  resetButton: { paddingRight: SPACING.md },
  input: { minHeight: 68, textAlignVertical: 'top' },
  switchRow: { paddingHorizontal: 0 },
});
