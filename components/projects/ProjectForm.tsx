import type { Project, ProjectInput } from '@harupum/domain/project';
import { FormikProvider } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesGuard } from '@/components/common/form/DiscardChangesGuard';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { Screen } from '@/components/common/Screen';
import { ProjectBasicsSection } from '@/components/projects/ProjectBasicsSection';
import {
  createProjectFormValues,
  projectFormSchema,
} from '@/components/projects/projectFormSchema';
import { ProjectSiteSection } from '@/components/projects/ProjectSiteSection';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface ProjectFormProps {
  title: string;
  /** Omit to create a project. */
  project?: Project;
  onSubmit: (fields: ProjectInput) => Promise<void>;
  /** Rendered below the fields. */
  children?: ReactNode;
}

export function ProjectForm({ title, project, onSubmit, children }: ProjectFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [initialValues] = useState(() => createProjectFormValues(project, today));
  const form = useSchemaForm({ schema: projectFormSchema, initialValues, onSubmit });
  const isEditable = project?.status !== 'archived';

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        subtitle={project?.name}
        footer={isEditable && <SubmitButton label={t('save')} />}
      >
        {isEditable && (
          <>
            <ProjectBasicsSection canChangeType={project?.type !== 'team'} />
            <ProjectSiteSection />
          </>
        )}
        {children}
        <DiscardChangesGuard />
      </Screen>
    </FormikProvider>
  );
}
