import type { Project } from '@harupum/domain/project';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { List } from '@/components/common/List';
import { Section } from '@/components/common/Section';
import { getEntryHref } from '@/components/journal/getEntryHref';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import type { DayKey } from '@/store/journal/dayRecords';
import { selectEntryPhotoIds, selectPhotoDates } from '@/store/photos/photoSelectors';
import { getLastJournalDate } from '@/store/projects/getLastJournalDate';
import { selectIsHistoryLoaded } from '@/store/sync/syncSelectors';

function DayPhotos({ projectId, date }: DayKey) {
  const { t } = useTranslation('photos');
  const { formatFullDate } = useFormat();
  const photoIds = useAppSelector((state) => selectEntryPhotoIds(state, projectId, date));

  return (
    <Section
      title={formatFullDate(date)}
      action={{
        label: t('journal.openEntry'),
        onPress: () => router.push(getEntryHref({ projectId, date })),
      }}
    >
      <PhotoGrid photoIds={photoIds} />
    </Section>
  );
}

/** The user's own journal photos by day. It reads the replicated entries, so it works offline. */
export function JournalPhotoList({ project, filter }: { project: Project; filter?: ReactNode }) {
  const { t } = useTranslation('photos');
  const refresh = useSyncRefresh();
  const lastDate = getLastJournalDate(project, useToday());
  const dates = useAppSelector((state) => selectPhotoDates(state, project.id));
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const addAction: ButtonAction = {
    label: t('journal.add'),
    icon: 'camera',
    onPress: () => router.push(getEntryHref({ projectId: project.id, date: lastDate })),
  };

  return (
    <List
      {...refresh}
      data={dates}
      keyExtractor={(date) => date}
      renderItem={({ item: date }) => <DayPhotos projectId={project.id} date={date} />}
      loading={!isHistoryLoaded}
      header={
        <>
          {filter}
          {dates.length > 0 && <Button {...addAction} variant="tinted" />}
        </>
      }
      emptyState={
        <EmptyState
          icon="images-outline"
          title={t('journal.emptyTitle')}
          message={t('journal.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}
