import { xor } from 'es-toolkit';

import { Chip } from '@/components/common/Chip';
import type { IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

type ChipGroupProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
} & (
  | { multiple?: false; value: Value | null; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
);

export function ChipGroup<Value>(props: ChipGroupProps<Value>) {
  function selectValue(value: Value): void {
    if (props.multiple) props.onChange(xor(props.value, [value]));
    else props.onChange(value);
  }

  return (
    <Row wrap role={props.multiple ? 'group' : 'radiogroup'} aria-label={props.label}>
      {props.options.map(({ value, ...chipProps }) => (
        <Chip
          key={String(value)}
          {...chipProps}
          role={props.multiple ? 'checkbox' : 'radio'}
          selected={props.multiple ? props.value.includes(value) : props.value === value}
          onPress={() => selectValue(value)}
        />
      ))}
    </Row>
  );
}
