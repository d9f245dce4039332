import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { SignOutSheet } from '@/components/settings/SignOutSheet';

/** Offers sign-out, because an account that was deleted on another phone cannot sign in again. */
export function SessionExpiredBanner() {
  const { t } = useTranslation('auth');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Banner
        title={t('sessionExpired.title')}
        message={t('sessionExpired.message')}
        action={{ label: t('sessionExpired.remove'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
