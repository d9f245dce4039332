import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ListingSearch } from '@/components/listings/ListingSearch';

export default function FindTeamsScreen() {
  const { t } = useTranslation('listings');

  return (
    <Screen
      title={t('title')}
      scrollable={false}
      headerAction={
        <Button
          variant="plain"
          compact
          icon="paper-plane-outline"
          label={t('applications.shortTitle')}
          onPress={() => router.push('/applications')}
        />
      }
    >
      <ListingSearch />
    </Screen>
  );
}
