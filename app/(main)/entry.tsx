import { dateSchema } from '@harupum/domain/fields';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { EntryForm } from '@/components/journal/EntryForm';
import { useRestoredDraft } from '@/components/journal/useRestoredDraft';
import { NoProjectsState } from '@/components/projects/NoProjectsState';
import { ProjectNotFound } from '@/components/projects/ProjectNotFound';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCurrentProject, selectProject } from '@/store/projects/projectSelectors';
import { selectIsHistoryLoaded } from '@/store/sync/syncSelectors';

export default function JournalEntryScreen() {
  const { t } = useTranslation('journal');
  const { projectId, date, draftId } = useLocalSearchParams<{
    projectId?: string;
    date?: string;
    draftId?: string;
  }>();
  const restoredDraft = useRestoredDraft(draftId);
  const project = useAppSelector((state) =>
    projectId ? selectProject(state, projectId) : selectCurrentProject(state),
  );
  // Before history is loaded, a stored day of an earlier month would open as a new entry.
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);

  if (projectId && !project) return <ProjectNotFound />;
  if (project && isHistoryLoaded && restoredDraft !== undefined) {
    return (
      <EntryForm
        key={`${projectId}:${date}`}
        initialProject={project}
        requestedDate={dateSchema.safeParse(date).data}
        restoredDraft={restoredDraft}
      />
    );
  }
  return <Screen title={t('logDay')}>{project ? <Skeleton /> : <NoProjectsState />}</Screen>;
}
