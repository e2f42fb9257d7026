import CheckIcon from '@material-symbols/svg-400/rounded/check.svg';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

type OptionSheetProps<Value> = PropsWithChildren<{
  title: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}>;

/** Picks one value and closes. `children` appear above the options. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <View role="radiogroup">
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={index}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              isStrong={isSelected}
              trailing={isSelected ? <Icon source={CheckIcon} color="accent" /> : null}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
              style={styles.row}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});
