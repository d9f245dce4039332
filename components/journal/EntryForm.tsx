import type { Project } from '@harupum/domain/project';
import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DiscardChangesGuard } from '@/components/common/form/DiscardChangesGuard';
import { TextField } from '@/components/common/form/TextField';
import { Screen } from '@/components/common/Screen';
import { EntryCard } from '@/components/journal/EntryCard';
import { EntryDaySection } from '@/components/journal/EntryDaySection';
import { EntryFooter } from '@/components/journal/EntryFooter';
import { EntryPaySection } from '@/components/journal/EntryPaySection';
import { EntryTimesSection } from '@/components/journal/EntryTimesSection';
import { getEntryHref } from '@/components/journal/getEntryHref';
import { useEntryForm } from '@/components/journal/useEntryForm';
import { useFormat } from '@/hooks/useFormat';

interface EntryFormProps {
  initialProject: Project;
  requestedDate: string | undefined;
}

export function EntryForm({ initialProject, requestedDate }: EntryFormProps) {
  const { t } = useTranslation('journal');
  const { formatFullDate } = useFormat();
  const {
    form,
    project,
    originalDay,
    conflictingEntry,
    suggestedWorkUnits,
    workUnits,
    payKrw,
    hasEdits,
  } = useEntryForm(initialProject, requestedDate);
  const isNew = originalDay.entry === undefined;
  const openConflictingEntry = (): void => router.replace(getEntryHref(form.values));

  return (
    <FormikProvider value={form}>
      <Screen
        title={isNew ? t('logDay') : formatFullDate(form.values.date)}
        subtitle={isNew ? undefined : project.name}
        footer={
          conflictingEntry ? (
            <Button label={t('existingEntry.edit')} onPress={openConflictingEntry} />
          ) : (
            <EntryFooter workUnits={workUnits ?? 0} payKrw={payKrw} />
          )
        }
      >
        {isNew && <EntryDaySection project={project} />}
        {conflictingEntry ? (
          <>
            <Banner title={t('existingEntry.title')} message={t('existingEntry.message')} />
            <EntryCard entry={conflictingEntry} project={project} onPress={openConflictingEntry} />
          </>
        ) : (
          <>
            <EntryPaySection workUnits={workUnits} suggestedWorkUnits={suggestedWorkUnits} />
            <EntryTimesSection project={project} originalAttendances={originalDay.attendances} />
            <Card>
              <TextField
                name="notes"
                label={t('entry.notes')}
                placeholder={t('entry.notesPlaceholder')}
                hint={t('entry.notesHint')}
                optional
                multiline
              />
            </Card>
          </>
        )}
        <DiscardChangesGuard disabled={!hasEdits} />
      </Screen>
    </FormikProvider>
  );
}
