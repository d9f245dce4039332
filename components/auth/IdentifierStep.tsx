import { codeRequestSchema, getSignInMethod, type SignInMethod } from '@harupum/domain/auth';
import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { announceError } from '@/components/auth/announceError';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { RemoveLocalDataButton } from '@/components/auth/RemoveLocalDataButton';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/form/TextField';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useGetSignInMethodsQuery } from '@/store/session/sessionApi';
import { selectIsSessionExpired } from '@/store/session/sessionSelectors';
import { requestSignInCode } from '@/store/session/sessionThunks';
import { formatIdentifier } from '@/utils/formatIdentifier';

const METHODS: SignInMethod[] = ['phone', 'email'];

const INPUT_PROPS = {
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel' },
  email: { keyboardType: 'email-address', autoComplete: 'email' },
} as const;

interface IdentifierStepProps {
  /** The identifier of the previous code request, or ''. */
  initialIdentifier: string;
  onCodeSent: (identifier: string) => void;
}

export function IdentifierStep({ initialIdentifier, onCodeSent }: IdentifierStepProps) {
  const { t } = useTranslation(['auth', 'privacy']);
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  // Both methods are offered until the server responds.
  const isPhoneAvailable = useGetSignInMethodsQuery().data?.methods.includes('phone') ?? true;
  const [selectedMethod, setSelectedMethod] = useState(getSignInMethod(initialIdentifier));
  const method = isPhoneAvailable ? selectedMethod : 'email';

  const form = useSchemaForm({
    schema: codeRequestSchema,
    initialValues: { identifier: formatIdentifier(initialIdentifier) },
    errorFieldName: 'identifier',
    onSubmit: async ({ identifier }) => {
      await dispatch(requestSignInCode(identifier));
      onCodeSent(identifier);
    },
  });

  const error = form.submitCount > 0 && !form.isSubmitting ? form.errors.identifier : undefined;
  useEffect(() => {
    if (error) announceError(error);
  }, [error]);

  function requestCode(): void {
    if (!form.isSubmitting) void form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      <AuthLayout title={t('headline')} message={t('introduction')}>
        {isSessionExpired && (
          <Banner title={t('sessionExpired.title')} message={t('sessionExpired.message')} />
        )}
        {isPhoneAvailable && (
          <SegmentedTabs
            tabs={METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
            value={method}
            onChange={setSelectedMethod}
          />
        )}
        <TextField
          {...INPUT_PROPS[method]}
          name="identifier"
          label={t(`identifierLabels.${method}`)}
          placeholder={t(`identifierExamples.${method}`)}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={requestCode}
        />
        <Button label={t('requestCode')} loading={form.isSubmitting} onPress={requestCode} />
        <Button
          variant="plain"
          compact
          label={t('privacy:title')}
          onPress={() => router.navigate('/privacy')}
        />
        {isSessionExpired && <RemoveLocalDataButton />}
      </AuthLayout>
    </FormikProvider>
  );
}
