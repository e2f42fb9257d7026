import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { MARKER_SIZE, rowLayout } from './row-layout';

type ActionRowProps = { icon: IconSource; label: string; isExpanded?: boolean; onPress: () => void };

/** A quiet button that lines up with the ToDos. */
export function ActionRow({ icon, label, isExpanded, onPress }: ActionRowProps): ReactElement {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={rowLayout.row}>
      <View style={rowLayout.marker}>
        <Icon source={icon} size={MARKER_SIZE} color="textSecondary" />
      </View>
      <View style={rowLayout.text}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
