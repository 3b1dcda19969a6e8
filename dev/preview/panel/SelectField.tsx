import type { ReactElement } from 'react';

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: [value: Value, label: string][];
  onChange(value: Value): void;
}

export function SelectField<const Value>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select
        value={String(value)}
        onChange={event => onChange(options[event.target.selectedIndex][0])}
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionLabel} value={String(optionValue)}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
