import { memo, type ComponentType } from 'react';
import type { SvgProps } from 'react-native-svg';
import type { ColorName } from '@/shared/theme/theme';
import { useTheme } from '@/shared/theme/use-theme';

/** The default export of a file in `@material-symbols/svg-400/rounded`. */
export type IconSource = ComponentType<SvgProps>;

type IconProps = {
  source: IconSource;
  size?: number;
  color?: ColorName;
  /** A colour that is not a theme token, such as a category's. */
  fill?: string;
};

/** Decorative: the control or the text beside it carries the meaning. */
export const Icon = memo(function Icon({ source: Source, size = 24, color = 'text', fill }: IconProps) {
  const { colors } = useTheme();
  return <Source width={size} height={size} fill={fill ?? colors[color]} aria-hidden />;
});
