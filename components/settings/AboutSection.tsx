import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { Sheet } from '@/components/common/Sheet';

export function AboutSection() {
  const { t } = useTranslation(['settings', 'privacy']);
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);

  return (
    <Section title={t('about.title')}>
      <Card>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('privacy:title')}
          onPress={() => router.navigate('/privacy')}
        />
        <Divider />
        <ListRow
          icon="ribbon-outline"
          title={t('about.credits')}
          onPress={() => setAreCreditsOpen(true)}
        />
        <Divider />
        <ListRow
          icon="information-circle-outline"
          tone="neutral"
          title={t('about.version')}
          value={Constants.expoConfig?.version}
        />
      </Card>
      <Sheet
        visible={areCreditsOpen}
        title={t('about.credits')}
        onClose={() => setAreCreditsOpen(false)}
      >
        <ListRow icon="text-outline" title={t('about.font')} subtitle={t('about.fontCredit')} />
        <ListRow icon="map-outline" title={t('about.map')} subtitle={t('about.mapCredit')} />
      </Sheet>
    </Section>
  );
}
