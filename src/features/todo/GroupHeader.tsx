import AddIcon from '@material-symbols/svg-400/rounded/add.svg';
import CollapsedIcon from '@material-symbols/svg-400/rounded/chevron_right.svg';
import ExpandedIcon from '@material-symbols/svg-400/rounded/keyboard_arrow_down.svg';
import MoreIcon from '@material-symbols/svg-400/rounded/more_horiz.svg';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TodoGroup } from '@/domain/todo';
import { SCREEN_MARGIN, SPACING } from '@/shared/theme/tokens';
import { Divider } from '@/shared/ui/Divider';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

export type GroupAction = 'toggleCollapsed' | 'toggleRepeats' | 'toggleCompleted' | 'compose' | 'openMenu';

type GroupHeaderProps = {
  group: TodoGroup;
  openCount: number;
  isCollapsed: boolean;
  isFirst: boolean;
  onAction: (action: GroupAction, group: TodoGroup) => void;
};

export const GroupHeader = memo(function GroupHeader({
  group,
  openCount,
  isCollapsed,
  isFirst,
  onAction,
}: GroupHeaderProps) {
  const { t } = useTranslation();
  const { name } = group;

  return (
    <View style={!isFirst && styles.separated}>
      <Divider />
      <View style={styles.row}>
        <Touchable
          aria-label={t('todo.group.label', { name, count: openCount })}
          aria-expanded={!isCollapsed}
          onPress={() => onAction('toggleCollapsed', group)}
          style={styles.title}
        >
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {openCount > 0 && (
            <Text color="textSecondary" isTabular isCompact style={styles.count}>
              {openCount}
            </Text>
          )}
          <Icon source={isCollapsed ? CollapsedIcon : ExpandedIcon} size={18} color="textSecondary" />
        </Touchable>
        <IconButton
          icon={AddIcon}
          color="accent"
          label={t('todo.addToGroup', { name })}
          onPress={() => onAction('compose', group)}
        />
        <IconButton
          icon={MoreIcon}
          color="textSecondary"
          label={t('todo.group.menu', { name })}
          onPress={() => onAction('openMenu', group)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  separated: { paddingTop: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
