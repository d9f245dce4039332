import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ProfileForm } from '@/components/auth/ProfileForm';
import { DiscardChangesGuard } from '@/components/common/form/DiscardChangesGuard';

export default function EditProfileScreen() {
  const { t } = useTranslation(['settings', 'common']);

  function returnToSettings(): void {
    toast.success(t('common:saved'));
    router.dismissTo('/settings');
  }

  return (
    <ProfileForm title={t('editProfile')} submitLabel={t('common:save')} onSaved={returnToSettings}>
      <DiscardChangesGuard />
    </ProfileForm>
  );
}
