import { memo } from 'react';
import { View } from 'react-native';
import type { TodoGroup } from '@/domain/todo';
import { Icon, type IconSource } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import type { GroupAction } from './GroupHeader';
import { MARKER_SIZE, rowLayout } from './row-layout';

type GroupActionRowProps = {
  group: TodoGroup;
  action: GroupAction;
  icon: IconSource;
  label: string;
  isExpanded?: boolean;
  onAction: (action: GroupAction, group: TodoGroup) => void;
};

/** A button that lines up with the ToDos of `group`. */
export const GroupActionRow = memo(function GroupActionRow({
  group,
  action,
  icon,
  label,
  isExpanded,
  onAction,
}: GroupActionRowProps) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onAction(action, group)} style={rowLayout.row}>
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
});
