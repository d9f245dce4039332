import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { TextField } from '@/components/common/form/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';

const passwordFormSchema = z.object({ password: z.string().min(1) });

interface DocumentPasswordFormProps {
  hasFailed: boolean;
  onSubmit: (password: string) => void;
}

export function DocumentPasswordForm({ hasFailed, onSubmit }: DocumentPasswordFormProps) {
  const { t } = useTranslation('documents');
  const form = useSchemaForm({
    schema: passwordFormSchema,
    initialValues: { password: '' },
    onSubmit: ({ password }) => onSubmit(password),
  });

  return (
    <FormikProvider value={form}>
      <Card gap="lg">
        <Banner
          icon="lock-closed"
          tone={hasFailed ? 'danger' : 'neutral'}
          message={t(hasFailed ? 'password.incorrect' : 'password.required')}
        />
        <TextField
          name="password"
          label={t('password.label')}
          hint={t('password.hint')}
          autoFocus
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={() => void form.submitForm()}
        />
        <SubmitButton label={t('password.submit')} />
      </Card>
    </FormikProvider>
  );
}
