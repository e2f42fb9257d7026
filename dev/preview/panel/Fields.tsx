import type { ReactElement } from 'react';

type FieldProps<Value> = { label: string; defaultValue: Value; onChange(value: Value): void };

export function Select<Value extends string>(props: FieldProps<Value> & { values: readonly Value[] }): ReactElement {
  return (
    <label>
      {props.label}
      <select defaultValue={props.defaultValue} onChange={(event) => props.onChange(event.target.value as Value)}>
        {props.values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

export function Checkbox({ label, defaultValue, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" defaultChecked={defaultValue} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
