import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';

import { Button, type ButtonProps } from '@/components/common/Button';
import { ConfirmSheet, type Confirmation } from '@/components/common/ConfirmSheet';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'loading'> {
  /** Asks before a valid form is submitted. */
  confirmation?: Confirmation;
}

export function SubmitButton({ confirmation, ...buttonProps }: SubmitButtonProps) {
  const { t } = useTranslation('validation');
  const { isSubmitting, submitForm, validateForm } = useFormikContext();
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestSubmit(): Promise<void> {
    Keyboard.dismiss();
    const isValid = Object.keys(await validateForm()).length === 0;
    // The invalid field may be outside the viewport.
    if (!isValid) toast.error(t('formInvalid'));

    // For an invalid form, `submitForm` only reveals the field errors.
    if (isValid && confirmation) setIsConfirming(true);
    else await submitForm();
  }

  return (
    <>
      <Button {...buttonProps} loading={isSubmitting} onPress={() => void requestSubmit()} />
      {confirmation && (
        <ConfirmSheet
          {...confirmation}
          visible={isConfirming}
          onConfirm={submitForm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
