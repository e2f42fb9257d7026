import CheckedIcon from '@material-symbols/svg-400/rounded/check_circle-fill.svg';
import UncheckedIcon from '@material-symbols/svg-400/rounded/circle.svg';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays } from '@/domain/calendar-date';
import type { TodoItem } from '@/domain/todo';
import { useFormatters } from '@/shared/i18n/use-formatters';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { useToday } from '@/stores/hooks';
import { DragHandle } from './drag/DragHandle';
import { MARKER_SIZE, rowLayout } from './row-layout';

export type TodoRowAction = 'toggle' | 'edit' | 'moveUp' | 'moveDown';

type TodoRowProps = {
  todo: TodoItem;
  isMovable: boolean;
  showsDate: boolean;
  onAction: (action: TodoRowAction, todo: TodoItem) => void;
};

const MOVE_ACTIONS = ['moveUp', 'moveDown'] as const;

export const TodoRow = memo(function TodoRow({ todo, isMovable, showsDate, onAction }: TodoRowProps) {
  const { t } = useTranslation();

  return (
    <View role="group" style={rowLayout.row}>
      <Touchable
        role="checkbox"
        aria-checked={todo.done}
        aria-label={todo.text}
        onPress={() => onAction('toggle', todo)}
        style={rowLayout.marker}
      >
        <Icon
          source={todo.done ? CheckedIcon : UncheckedIcon}
          size={MARKER_SIZE}
          color={todo.done ? 'accent' : 'textSecondary'}
        />
      </Touchable>
      <Touchable
        accessibilityHint={t('todo.editTitle')}
        accessibilityActions={isMovable ? MOVE_ACTIONS.map((name) => ({ name, label: t(`todo.${name}`) })) : []}
        onAccessibilityAction={({ nativeEvent }) => onAction(nativeEvent.actionName as TodoRowAction, todo)}
        onPress={() => onAction('edit', todo)}
        style={rowLayout.text}
      >
        <Text color={todo.done ? 'textSecondary' : 'text'} style={todo.done && styles.doneText}>
          {todo.text}
        </Text>
        {showsDate && todo.date !== null && <DateCaption date={todo.date} isDone={todo.done} />}
      </Touchable>
      {isMovable && <DragHandle rowKey={todo.id} />}
    </View>
  );
});

function DateCaption({ date, isDone }: { date: string; isDone: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDateNear } = useFormatters();
  const today = useToday();
  const relativeLabels = { [today]: t('common.today'), [addDays(today, 1)]: t('todo.tomorrow') };
  const label = relativeLabels[date] ?? formatDateNear(date, today);
  const isOverdue = !isDone && date < today;
  const isDueToday = !isDone && date === today;

  return (
    <Text variant="caption" color={isOverdue ? 'danger' : isDueToday ? 'accent' : 'textSecondary'}>
      {isOverdue ? t('todo.overdue', { date: label }) : label}
    </Text>
  );
}

const styles = StyleSheet.create({
  doneText: { textDecorationLine: 'line-through' },
});
