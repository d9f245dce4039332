import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/auth/ProfileForm';
import { Button } from '@/components/common/Button';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { signOut } from '@/store/session/sessionThunks';

export default function ProfileSetupScreen() {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [switchAccount] = useAction(() => dispatch(signOut()));

  return (
    <ProfileForm
      title={t('profile.title')}
      introduction={t('profile.introduction')}
      submitLabel={t('profile.submit')}
      showBackButton={false}
    >
      <Button label={t('profile.switchAccount')} variant="plain" compact onPress={switchAccount} />
    </ProfileForm>
  );
}
