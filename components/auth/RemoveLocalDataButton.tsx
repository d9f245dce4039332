import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { SignOutSheet } from '@/components/settings/SignOutSheet';

/** Signs out an expired session, whose account may have been deleted on another phone. */
export function RemoveLocalDataButton() {
  const { t } = useTranslation('auth');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        variant="plain"
        compact
        label={t('sessionExpired.remove')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
