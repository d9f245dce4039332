import type { User } from '@harupum/domain/account';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { sizes } from '@/constants/theme';
import { formatIdentifier } from '@/utils/formatIdentifier';

export function ProfileCard({ account: { name, trade, phone, email } }: { account: User }) {
  const { t } = useTranslation('settings');

  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} size={sizes.control} />}
        title={name}
        subtitle={compact([trade, phone && formatIdentifier(phone), email]).join('\n')}
      />
      <Button
        variant="tinted"
        compact
        icon="create-outline"
        label={t('editProfile')}
        onPress={() => router.navigate('/settings/profile')}
      />
    </Card>
  );
}
