import { FieldFrame, type FieldProps } from '@/components/common/form/FieldFrame';
import { TextBox, type TextBoxProps } from '@/components/common/form/TextBox';
import { useFormField } from '@/hooks/useFormField';

export interface TextFieldProps
  extends FieldProps, Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'invalid'> {
  /** Rewrites the text after each edit. */
  formatText?: (text: string, previousText: string) => string;
}

export function TextField({
  name,
  label,
  hint,
  optional,
  formatText,
  ...inputProps
}: TextFieldProps) {
  const { value, error, setValue, markTouched } = useFormField<string>(name);

  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error}>
      <TextBox
        {...inputProps}
        label={label}
        accessibilityHint={error ?? hint}
        invalid={error !== undefined}
        value={value}
        onChangeText={(text) => setValue(formatText ? formatText(text, value) : text)}
        onBlur={markTouched}
      />
    </FieldFrame>
  );
}
