import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MOOD_LEVELS, type MoodLevel } from '@/domain/mood';
import { MIN_TOUCH_SIZE, RADIUS } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';
import { MoodIcon } from '@/shared/ui/MoodIcon';
import { Touchable } from '@/shared/ui/Touchable';
import { useRunAction } from '@/shared/ui/use-run-action';
import { useStores } from '@/stores/stores-context';

/** Pressing the selected face clears the mood. */
export function MoodPicker({ date, level: selectedLevel }: { date: string; level: MoodLevel | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dayStore, services } = useStores();
  const runAction = useRunAction();

  return (
    <View role="radiogroup" aria-label={t('common.mood.title')} style={styles.picker}>
      {MOOD_LEVELS.map((level) => {
        const isSelected = level === selectedLevel;
        return (
          <Touchable
            key={level}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${t('common.mood.title')}: ${t(`common.mood.level${level}`)}`}
            onPress={() => {
              services.haptics.trigger('selection');
              runAction(() => dayStore.getState().setMood(date, isSelected ? null : level));
            }}
            style={[styles.option, isSelected && { backgroundColor: colors.accentSubtle }]}
          >
            <MoodIcon level={level} size={27} color={isSelected ? 'accent' : 'textSecondary'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row' },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
