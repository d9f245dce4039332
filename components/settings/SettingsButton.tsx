import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Touchable } from '@/components/common/Touchable';
import { sizes } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectAccount } from '@/store/account/accountSelectors';

export function SettingsButton() {
  const { t } = useTranslation('settings');
  const account = useAppSelector(selectAccount);

  return (
    <Touchable aria-label={t('title')} onPress={() => router.navigate('/settings')}>
      <Avatar name={account?.name ?? ''} size={sizes.touchTarget} />
    </Touchable>
  );
}
