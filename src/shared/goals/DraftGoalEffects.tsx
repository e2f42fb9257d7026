import MetIcon from '@material-symbols/svg-400/rounded/check_circle-fill.svg';
import ExceededIcon from '@material-symbols/svg-400/rounded/error.svg';
import UnmetIcon from '@material-symbols/svg-400/rounded/flag.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { BlocksByDate } from '@/domain/block';
import { isTimeOfDayType } from '@/domain/goal';
import {
  isExceededByOtherBlocks,
  listDraftEffects,
  selectMainEffects,
  type DatedDraft,
  type GoalEffect,
} from '@/domain/goal-effects';
import { getTargetDistance, isTargetExceeded } from '@/domain/goal-evaluation';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useStores } from '@/stores/stores-context';
import { useGoalFormatters } from './use-goal-formatters';

const MAX_LINE_COUNT = 2;

const APPEARANCES = {
  met: { icon: MetIcon, color: 'success' },
  exceeded: { icon: ExceededIcon, color: 'warning' },
  unmet: { icon: UnmetIcon, color: 'textSecondary' },
} as const;

function EffectLine({ effect }: { effect: GoalEffect }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { type, valueMin } = effect.goal;
  const target = useGoalFormatters().formatValue(type, valueMin);
  const { icon, color } = APPEARANCES[effect.isMet ? 'met' : isTargetExceeded(effect) ? 'exceeded' : 'unmet'];

  function formatEffect(): string {
    const distance = getTargetDistance(effect);
    if (distance === null) return t('goals.effects.notCounted', { target });
    if (isTimeOfDayType(type) && isExceededByOtherBlocks(effect))
      return t(`goals.effects.${type}.alreadyMissed`, { target });
    if (!effect.isMet) return t(`goals.effects.${type}.unmet`, { target, distance: formatDuration(distance) });
    // A limit stays met only if the draft keeps to it. The other types can be met by earlier blocks alone.
    const isLimit = type === 'max' || type === 'endBy';
    if (!isLimit && effect.resultWithoutDraft.isMet) return t(`goals.effects.${type}.alreadyMet`, { target });
    return t(`goals.effects.${type}.met`, { target });
  }

  return (
    <View style={styles.line}>
      <Icon source={icon} size={16} color={color} />
      <Text variant="caption" color={color} isCompact isTabular style={styles.text}>
        {formatEffect()}
      </Text>
    </View>
  );
}

type DraftGoalEffectsProps = DatedDraft & { blocksByDate: BlocksByDate };

/** The number of lines depends on the goals and not on the draft's times, so a moving slider keeps the height. */
export function DraftGoalEffects({ blocksByDate, ...draft }: DraftGoalEffectsProps): ReactElement | null {
  const revisions = useStore(useStores().goalStore, (state) => state.revisions);
  const effects = selectMainEffects(listDraftEffects(draft, blocksByDate, revisions), MAX_LINE_COUNT);
  if (effects.length === 0) return null;

  return (
    <View style={styles.lines}>
      {effects.map((effect) => (
        <EffectLine key={effect.goal.id} effect={effect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignSelf: 'stretch', gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
