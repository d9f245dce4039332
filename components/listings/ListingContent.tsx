import type { Listing } from '@harupum/domain/listing';
import { REGION_LABELS } from '@harupum/domain/regions';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { FigureRow } from '@/components/common/FigureRow';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';
import { formatPayRange, formatWorkDays } from '@/utils/formatListing';

export function ListingContent({ listing }: { listing: Listing }) {
  const { t } = useTranslation('listings');
  const language = useDisplayLanguage();
  const { region, workDays, description, leaderName, memberCount, companyName } = listing;

  return (
    <>
      <Card>
        <Column gap="xxs" accessible>
          <AppText variant="label" tone="secondary">
            {t('dailyPay')}
          </AppText>
          <AppText variant="title" tone="primary" tabular numberOfLines={1} adjustsFontSizeToFit>
            {formatPayRange(listing, language)}
          </AppText>
        </Column>
        <FigureRow
          figures={[
            { label: t('region'), value: REGION_LABELS[region][language] },
            { label: t('workDays'), value: formatWorkDays(workDays, language) },
          ]}
        />
      </Card>
      {description !== '' && (
        <Section title={t('description')}>
          <Card>
            <AppText selectable>{description}</AppText>
          </Card>
        </Section>
      )}
      <Section title={t('detail.team')}>
        <Card>
          <ListRow
            leading={<Avatar name={leaderName} />}
            title={leaderName}
            subtitle={t('detail.leader')}
          />
          <ListRow
            icon="people"
            title={t('detail.memberCount', { count: memberCount })}
            subtitle={t('detail.teamSize')}
          />
          {companyName !== null && (
            <ListRow
              icon="shield-checkmark"
              tone="accent"
              title={companyName}
              subtitle={t('detail.verifiedCompany')}
            />
          )}
        </Card>
      </Section>
    </>
  );
}
