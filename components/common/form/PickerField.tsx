import { FieldFrame, type FieldProps } from '@/components/common/form/FieldFrame';
import { PickerBox, type PickerOption } from '@/components/common/form/PickerBox';
import { useFormField } from '@/hooks/useFormField';

interface PickerFieldProps extends FieldProps {
  options: readonly PickerOption[];
  placeholder?: string;
}

/** For more options than chips can hold. The form value is an option's value, or '' when unset. */
export function PickerField({ name, options, placeholder, ...labelProps }: PickerFieldProps) {
  const { value, error, setValue } = useFormField<string>(name);

  return (
    <FieldFrame {...labelProps} error={error}>
      <PickerBox
        label={labelProps.label}
        options={options}
        placeholder={placeholder}
        value={value}
        onChange={setValue}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
}
