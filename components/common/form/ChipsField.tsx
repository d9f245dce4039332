import { ChipGroup, type ChipOption } from '@/components/common/ChipGroup';
import { FieldFrame, type FieldProps } from '@/components/common/form/FieldFrame';
import { useFormField } from '@/hooks/useFormField';

type ChipValue = string | number | boolean | null;

interface ChipsFieldProps extends FieldProps {
  options: readonly ChipOption<ChipValue>[];
}

/** Selects several options when the form value is an array, and one otherwise. */
export function ChipsField({ name, options, ...labelProps }: ChipsFieldProps) {
  const { value, error, setValue } = useFormField<ChipValue | ChipValue[]>(name);
  const groupProps = { label: labelProps.label, options, onChange: setValue };

  return (
    <FieldFrame {...labelProps} error={error}>
      {Array.isArray(value) ? (
        <ChipGroup<ChipValue> {...groupProps} multiple value={value} />
      ) : (
        <ChipGroup<ChipValue> {...groupProps} value={value} />
      )}
    </FieldFrame>
  );
}
