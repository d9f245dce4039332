import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { LanguageSection } from '@/components/settings/LanguageSection';
import { NotificationSection } from '@/components/settings/NotificationSection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectAccount } from '@/store/account/accountSelectors';

export default function SettingsScreen() {
  const { t } = useTranslation('settings');
  const account = useAppSelector(selectAccount);
  // Sign-out clears the account before this screen unmounts.
  if (account === null) return null;

  return (
    <Screen title={t('title')}>
      <ProfileCard account={account} />
      <LanguageSection />
      <NotificationSection settings={account.notificationSettings} />
      <AboutSection />
      <AccountSection />
    </Screen>
  );
}
