import { useTranslation } from 'react-i18next';

import { OwnApplicationList } from '@/components/applications/OwnApplicationList';
import { Screen } from '@/components/common/Screen';

export default function ApplicationsScreen() {
  const { t } = useTranslation('listings');

  return (
    <Screen title={t('applications.title')} scrollable={false}>
      <OwnApplicationList />
    </Screen>
  );
}
