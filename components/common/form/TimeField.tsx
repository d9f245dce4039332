import { identity } from 'es-toolkit';

import { DateTimeField } from '@/components/common/form/DateTimeField';
import type { FieldProps } from '@/components/common/form/FieldFrame';

interface TimeFieldProps extends FieldProps {
  placeholder?: string;
  /** The time at which the picker of an empty field opens. */
  defaultTime?: string;
}

/** The form value is HH:mm, or '' when unset. An `optional` field can be cleared. */
export function TimeField({ defaultTime = '07:00', ...fieldProps }: TimeFieldProps) {
  return (
    <DateTimeField
      {...fieldProps}
      mode="time"
      formatValue={identity}
      getDefaultValue={() => defaultTime}
    />
  );
}
