import {
  getSignInMethod,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MS,
  signInCodeSchema,
} from '@harupum/domain/auth';
import { MS_PER_MINUTE } from '@harupum/domain/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import { announceError } from '@/components/auth/announceError';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { CodeInput } from '@/components/auth/CodeInput';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/form/FieldError';
import { Row } from '@/components/common/Row';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { signIn } from '@/store/session/sessionThunks';
import { formatIdentifier } from '@/utils/formatIdentifier';

interface CodeStepProps {
  identifier: string;
  onCodeSent: () => void;
  onBack: () => void;
}

function countChangedDigits(previousCode: string, code: string): number {
  return [...code].filter((digit, index) => digit !== previousCode[index]).length;
}

export function CodeStep({ identifier, onCodeSent, onBack }: CodeStepProps) {
  const { t } = useTranslation(['auth', 'validation']);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  function showError(message: string): void {
    setErrorMessage(message);
    announceError(message);
  }

  const [verifyCode, isVerifying] = useAction(async (text: string) => {
    const parsedCode = signInCodeSchema.safeParse(text).data;
    if (!parsedCode) return showError(t('validation:invalidSignInCode'));
    try {
      await dispatch(signIn({ identifier, code: parsedCode }));
    } catch (error) {
      showError(getErrorMessage(error));
    }
  });

  function changeCode(text: string): void {
    setCode(text);
    setErrorMessage(null);
    // Typing over a wrong code would otherwise use one of its attempts for each digit.
    const isOneDigitReplaced = text.length === code.length && countChangedDigits(code, text) === 1;
    if (text.length === SIGN_IN_CODE_LENGTH && !isOneDigitReplaced) verifyCode(text);
  }

  const message = t('code.sentTo', {
    identifier: formatIdentifier(identifier),
    minutes: SIGN_IN_CODE_TTL_MS / MS_PER_MINUTE,
  });

  return (
    <AuthLayout title={t('code.title')} message={message}>
      <CodeInput code={code} invalid={errorMessage !== null} onChange={changeCode} />
      {errorMessage !== null && <FieldError message={errorMessage} />}
      <Button label={t('code.submit')} loading={isVerifying} onPress={() => verifyCode(code)} />
      <Row gap="none" justify="space-around" wrap>
        <Button
          label={t(`code.changeIdentifier.${getSignInMethod(identifier)}`)}
          variant="plain"
          compact
          onPress={onBack}
        />
        <ResendCodeButton identifier={identifier} onCodeSent={onCodeSent} />
      </Row>
    </AuthLayout>
  );
}
