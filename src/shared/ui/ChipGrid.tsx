import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';

export type ChipGridProps = {
  /** Announced only. */
  label: string;
  options: readonly number[];
  value: number;
  columnCount: number;
  formatOption: (option: number) => string;
  onChange: (option: number) => void;
};

/** A choice of one number, as equal chips in rows of `columnCount`. */
export function ChipGrid({ label, options, value, columnCount, formatOption, onChange }: ChipGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <GridCell
          key={option}
          option={option}
          label={formatOption(option)}
          isSelected={option === value}
          columnCount={columnCount}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

type GridCellProps = Pick<ChipGridProps, 'label' | 'columnCount' | 'onChange'> & {
  option: number;
  isSelected: boolean;
};

const GridCell = memo(function GridCell({ option, label, isSelected, columnCount, onChange }: GridCellProps) {
  // Rounded down, because a row that exceeds 100% by a rounding error would wrap its last chip.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={[styles.cell, { width: `${widthPercent}%` }]}>
      <Chip role="radio" label={label} isSelected={isSelected} isStretched onPress={() => onChange(option)} />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { flexDirection: 'row', paddingHorizontal: 2 },
});
