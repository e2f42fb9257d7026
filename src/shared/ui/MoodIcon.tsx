import BadIcon from '@material-symbols/svg-400/rounded/sentiment_dissatisfied.svg';
import OkayIcon from '@material-symbols/svg-400/rounded/sentiment_neutral.svg';
import GoodIcon from '@material-symbols/svg-400/rounded/sentiment_satisfied.svg';
import type { ReactElement } from 'react';
import type { MoodLevel } from '@/domain/mood';
import type { ColorName } from '@/shared/theme/theme';
import { Icon } from './Icon';

const MOOD_ICONS = { 1: BadIcon, 2: OkayIcon, 3: GoodIcon };

export function MoodIcon({ level, ...props }: { level: MoodLevel; size?: number; color?: ColorName }): ReactElement {
  return <Icon source={MOOD_ICONS[level]} {...props} />;
}
