import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { Section } from '@/components/common/Section';

const SECTIONS = [
  { name: 'stored', items: ['account', 'journal', 'location', 'teamContent', 'storage'] },
  { name: 'visibility', items: ['onlyYou', 'teammates', 'leader', 'company', 'recruiting'] },
  { name: 'deletion', items: ['signOut', 'deleteAccount', 'deleted', 'kept', 'teams'] },
] as const;

export function PrivacyNotice() {
  const { t } = useTranslation('privacy');

  return (
    <>
      <Banner icon="shield-checkmark" message={t('summary')} />
      {SECTIONS.map(({ name, items }) => (
        <Section key={name} title={t(`sections.${name}`)}>
          <Card gap="lg">
            {items.map((item) => (
              <Column key={item} gap="xxs">
                <AppText variant="bodyBold">{t(`items.${item}.title`)}</AppText>
                <AppText tone="secondary">{t(`items.${item}.text`)}</AppText>
              </Column>
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}
