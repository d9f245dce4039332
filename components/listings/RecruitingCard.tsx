import { canRecruit } from '@harupum/domain/listing';
import type { Project } from '@harupum/domain/project';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';
import { useGetProjectListingQuery } from '@/store/listings/listingApi';
import { formatListingTitle } from '@/utils/formatListing';

/** Displays the listing's state to the leader, and opens its form. */
export function RecruitingCard({ project }: { project: Project }) {
  const { t } = useTranslation(['listings', 'common']);
  const language = useDisplayLanguage();
  const isVisible = canRecruit(project);
  const { currentData: listing, isError } = useGetProjectListingQuery(project.id, {
    skip: !isVisible,
  });
  if (!isVisible) return null;

  function getSubtitle(): string {
    if (listing === undefined) return t(isError ? 'recruiting.unavailable' : 'common:loading');
    if (listing === null) return t('recruiting.none');
    const summary = formatListingTitle(listing, language);
    return t(listing.open ? 'recruiting.open' : 'recruiting.closed', { summary });
  }

  return (
    <Card>
      <ListRow
        icon="megaphone-outline"
        title={t('recruiting.title')}
        subtitle={getSubtitle()}
        onPress={() =>
          router.push({ pathname: '/project/[id]/listing', params: { id: project.id } })
        }
      />
    </Card>
  );
}
