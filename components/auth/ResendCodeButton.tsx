import { MS_PER_SECOND } from '@harupum/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { requestSignInCode } from '@/store/session/sessionThunks';

// A new code invalidates the previous one, which may still be in transit.
const RESEND_DELAY_MS = 30 * MS_PER_SECOND;

interface ResendCodeButtonProps {
  identifier: string;
  onCodeSent: () => void;
}

/** Displays a countdown for `RESEND_DELAY_MS` after it mounts. */
export function ResendCodeButton({ identifier, onCodeSent }: ResendCodeButtonProps) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const nowMs = useNow().getTime();
  const [enabledAtMs] = useState(nowMs + RESEND_DELAY_MS);
  const seconds = Math.ceil((enabledAtMs - nowMs) / MS_PER_SECOND);

  const [resendCode, isPending] = useAction(async () => {
    await dispatch(requestSignInCode(identifier));
    toast.success(t('code.resent'));
    onCodeSent();
  });

  if (seconds > 0) {
    return (
      <AppText variant="caption" tone="secondary" tabular>
        {t('code.resendAfter', { seconds })}
      </AppText>
    );
  }
  return (
    <Button
      label={t('code.resend')}
      variant="plain"
      compact
      loading={isPending}
      onPress={resendCode}
    />
  );
}
