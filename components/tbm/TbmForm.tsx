import type { Project } from '@harupum/domain/project';
import { EMPTY_TBM_CONTENT, getTbmContent, type TbmReport } from '@harupum/domain/tbmReport';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DeleteButton } from '@/components/common/DeleteButton';
import { DateField } from '@/components/common/form/DateField';
import { DiscardChangesGuard } from '@/components/common/form/DiscardChangesGuard';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { TextField } from '@/components/common/form/TextField';
import { Screen } from '@/components/common/Screen';
import { AttendeesField } from '@/components/tbm/AttendeesField';
import { HazardsField } from '@/components/tbm/HazardsField';
import { submissionFormSchema } from '@/components/tbm/tbmFormSchema';
import { useClockedInAttendees } from '@/components/tbm/useClockedInAttendees';
import { useDraftAutosave } from '@/components/tbm/useDraftAutosave';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { selectProjectTbmReports } from '@/store/tbm/tbmSelectors';
import { removeTbmDraft, submitTbmReport, type TbmDraft } from '@/store/tbm/tbmThunks';
import { selectClockedInUserIds } from '@/store/team/teamSelectors';

interface TbmFormProps {
  id: string;
  project: Project;
  /** The saved draft. A new report has none until its first edit is saved. */
  report: TbmReport | undefined;
  onSubmitted: () => void;
}

export function TbmForm({ id, project, report, onSubmitted }: TbmFormProps) {
  const { t } = useTranslation('tbm');
  const dispatch = useAppDispatch();
  const today = useToday();
  const clockedInIds = useAppSelector((state) => selectClockedInUserIds(state, project.id, today));
  const reports = useAppSelector((state) => selectProjectTbmReports(state, project.id));
  const [initialValues] = useState<TbmDraft>({
    projectId: project.id,
    date: report?.date ?? today,
    attendeeIds: report?.attendeeIds ?? clockedInIds,
    ...getTbmContent(report ?? EMPTY_TBM_CONTENT),
  });

  async function submitReport(draft: TbmDraft): Promise<void> {
    await dispatch(submitTbmReport(id, draft));
    toast.success(t('submit.saved'));
    onSubmitted();
  }
  const form = useSchemaForm({
    schema: submissionFormSchema,
    initialValues,
    onSubmit: submitReport,
  });
  const { values } = form;
  const autosave = useDraftAutosave(id, form);
  useClockedInAttendees(form, report === undefined);

  async function deleteDraft(): Promise<void> {
    // An unsaved edit would otherwise re-create the draft when the form unmounts.
    await autosave.saveChanges();
    await dispatch(removeTbmDraft(id));
    router.back();
  }

  function getSaveStatus(): string {
    if (!autosave.isValid) return t('form.notSaved');
    return t(report && !autosave.hasUnsavedChanges ? 'form.draftSaved' : 'form.autosaveHint');
  }

  const previousReport = reports.find(
    (candidate) => candidate.id !== id && candidate.summary !== '',
  );
  const isBlank = isEqual(getTbmContent(values), EMPTY_TBM_CONTENT);
  const confirmation = {
    title: t('submit.title'),
    message: t('submit.message', {
      hazards: t('hazardCount', {
        count: values.hazards.filter((hazard) => hazard.trim() !== '').length,
      }),
      attendees: t('attendeeCount', { count: values.attendeeIds.length }),
    }),
    confirmLabel: t('submit.confirm'),
  };

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('title')}
        subtitle={getSaveStatus()}
        footer={<SubmitButton label={t('submit.action')} confirmation={confirmation} />}
      >
        {previousReport && isBlank && (
          <Button
            label={t('form.copyPrevious')}
            icon="copy-outline"
            variant="tinted"
            onPress={() => void form.setValues({ ...values, ...getTbmContent(previousReport) })}
          />
        )}
        {report && report.confirmedIds.length > 0 && (
          <Banner tone="warning" message={t('form.revisionWarning')} />
        )}
        <Card gap="lg">
          <DateField name="date" label={t('date')} />
          <TextField
            name="summary"
            label={t('summary')}
            placeholder={t('form.summaryPlaceholder')}
            multiline
          />
          <HazardsField />
          <TextField name="measures" label={t('measures')} multiline />
        </Card>
        <AttendeesField projectId={project.id} report={report} />
        {report && (
          <DeleteButton
            label={t('delete.action')}
            title={t('delete.title')}
            message={t('delete.message')}
            onConfirm={deleteDraft}
          />
        )}
        <DiscardChangesGuard disabled={autosave.isValid} />
      </Screen>
    </FormikProvider>
  );
}
