import { Column } from '@/components/common/Column';
import { FieldError } from '@/components/common/form/FieldError';
import type { FieldProps } from '@/components/common/form/FieldFrame';
import { SwitchRow } from '@/components/common/form/SwitchRow';
import { useFormField } from '@/hooks/useFormField';

interface SwitchFieldProps extends Omit<FieldProps, 'optional'> {
  disabled?: boolean;
}

export function SwitchField({ name, ...rowProps }: SwitchFieldProps) {
  const { value, error, setValue } = useFormField<boolean>(name);

  return (
    <Column gap="sm">
      <SwitchRow {...rowProps} value={value} onChange={setValue} />
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}
