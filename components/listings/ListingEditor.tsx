import type { Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { ListingForm } from '@/components/listings/ListingForm';
import { useGetProjectListingQuery } from '@/store/listings/listingApi';

/** Displays the form once the project's listing, or null for none, has loaded. */
export function ListingEditor({ project }: { project: Project }) {
  const { t } = useTranslation('listings');
  const { currentData: listing, error, isError, refetch } = useGetProjectListingQuery(project.id);
  if (listing !== undefined) return <ListingForm project={project} listing={listing} />;

  return (
    <Screen title={t('recruiting.title')} subtitle={project.name}>
      {isError ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
