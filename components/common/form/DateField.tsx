import { getWorkDate } from '@harupum/domain/time';

import { DateTimeField } from '@/components/common/form/DateTimeField';
import type { FieldProps } from '@/components/common/form/FieldFrame';
import { useTimeSource } from '@/contexts/TimeSourceContext';
import { useFormat } from '@/hooks/useFormat';

interface DateFieldProps extends FieldProps {
  placeholder?: string;
  maximumDate?: string;
}

/** The form value is YYYY-MM-DD, or '' when unset. An `optional` field can be cleared. */
export function DateField(props: DateFieldProps) {
  const timeSource = useTimeSource();
  const { formatFullDate } = useFormat();

  return (
    <DateTimeField
      {...props}
      mode="date"
      formatValue={formatFullDate}
      getDefaultValue={() => getWorkDate(timeSource.now())}
    />
  );
}
