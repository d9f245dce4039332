import { useFormik, type FormikContextType, type FormikHelpers, type FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import type { z } from 'zod';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { validateFormValues } from '@/utils/formValidation';

interface SchemaFormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Receives the output of `schema`. A rejection is displayed, and the form keeps its values. */
  onSubmit: (output: Output, helpers: FormikHelpers<Values>) => unknown;
  /** Displays a rejection beside this field instead of in a toast. */
  errorFieldName?: keyof Values & string;
}

/** Returns the value for `FormikProvider`. Its `status` holds the last submitted values. */
export function useSchemaForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  onSubmit,
  errorFieldName,
}: SchemaFormOptions<Values, Output>): FormikContextType<Values> {
  const { t } = useTranslation('validation');
  const getErrorMessage = useErrorMessage();

  return useFormik<Values>({
    initialValues,
    // Validation on blur would erase a rejection that is displayed beside a field.
    validateOnBlur: false,
    validate: (values) => validateFormValues(schema, values, t),
    onSubmit: async (values, helpers) => {
      try {
        await onSubmit(schema.parse(values), helpers);
        helpers.setStatus(values);
      } catch (error) {
        if (errorFieldName) helpers.setFieldError(errorFieldName, getErrorMessage(error));
        else toast.error(getErrorMessage(error));
      }
    },
  });
}
