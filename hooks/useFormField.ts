import { useField, useFormikContext } from 'formik';

interface FormField<Value> {
  value: Value;
  /** Set once the user has left the field or submitted the form. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

/** Binds a control to the field `name` of the enclosing `FormikProvider`. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { submitCount } = useFormikContext();
  const [, { value, error, touched }, helpers] = useField<Value>(name);
  // The errors of an array's items are an array, which the items display themselves.
  const isErrorVisible = typeof error === 'string' && (touched || submitCount > 0);

  return {
    value,
    error: isErrorVisible ? error : undefined,
    setValue: (nextValue) => void helpers.setValue(nextValue),
    markTouched: () => void helpers.setTouched(true),
  };
}
