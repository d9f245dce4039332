import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';

/** `companyName` is null while no company is linked. */
export function VisibilityNotice({ companyName }: { companyName: string | null }) {
  const { t } = useTranslation('team');

  return (
    <Section title={t('visibility.title')}>
      <Card gap="lg">
        <ListRow icon="flag" title={t('visibility.leader')} subtitle={t('visibility.leaderData')} />
        <ListRow
          icon="business"
          tone="accent"
          title={companyName ?? t('visibility.anyCompany')}
          subtitle={t('visibility.companyData')}
        />
        <ListRow icon="people" title={t('visibility.team')} subtitle={t('visibility.teamData')} />
        <ListRow
          icon="lock-closed"
          tone="neutral"
          title={t('visibility.private')}
          subtitle={t('visibility.privateData')}
        />
      </Card>
    </Section>
  );
}
