import type { Project, ProjectInput } from '@harupum/domain/project';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { InactiveProjectBanner } from '@/components/projects/InactiveProjectBanner';
import { ProjectActions } from '@/components/projects/ProjectActions';
import { ProjectForm } from '@/components/projects/ProjectForm';
import { useAppDispatch } from '@/hooks/useAppStore';
import { saveProjectEdits } from '@/store/projects/projectThunks';

export function EditProjectForm({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'common']);
  const dispatch = useAppDispatch();
  // A field that a sync changes while the form is open must not count as the user's edit.
  const [originalProject] = useState(project);

  async function submitEdits(fields: ProjectInput): Promise<void> {
    await dispatch(saveProjectEdits(originalProject, fields));
    toast.success(t('common:saved'));
    router.dismissTo('/projects');
  }

  return (
    <ProjectForm title={t('edit')} project={project} onSubmit={submitEdits}>
      <InactiveProjectBanner project={project} />
      <ProjectActions project={project} />
    </ProjectForm>
  );
}
