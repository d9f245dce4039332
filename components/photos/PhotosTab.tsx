import { isCurrentMember, type Project } from '@harupum/domain/project';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common/ChipGroup';
import { JournalPhotoList } from '@/components/photos/JournalPhotoList';
import { PhotoFeed } from '@/components/photos/PhotoFeed';

const FILTER_VALUES = ['team', 'issues', 'journal'] as const;

/** A current team member sees the feed and their own journal photos; anyone else only the latter. */
export function PhotosTab({ project }: { project: Project }) {
  const { t } = useTranslation('photos');
  const [filterValue, setFilterValue] = useState<(typeof FILTER_VALUES)[number]>('team');

  if (project.type === 'personal' || !isCurrentMember(project))
    return <JournalPhotoList project={project} />;

  const filter = (
    <ChipGroup
      label={t('filters.label')}
      options={FILTER_VALUES.map((value) => ({ value, label: t(`filters.${value}`) }))}
      value={filterValue}
      onChange={setFilterValue}
    />
  );
  return filterValue === 'journal' ? (
    <JournalPhotoList project={project} filter={filter} />
  ) : (
    <PhotoFeed project={project} filter={filter} issuesOnly={filterValue === 'issues'} />
  );
}
