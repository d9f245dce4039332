import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { PrivacyNotice } from '@/components/settings/PrivacyNotice';

export default function PrivacyScreen() {
  const { t } = useTranslation('privacy');

  return (
    <Screen title={t('title')}>
      <PrivacyNotice />
    </Screen>
  );
}
