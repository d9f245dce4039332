import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DeleteButton } from '@/components/common/DeleteButton';
import { DiscardChangesGuard } from '@/components/common/form/DiscardChangesGuard';
import { TextField } from '@/components/common/form/TextField';
import { Screen } from '@/components/common/Screen';
import { EntryCard } from '@/components/journal/EntryCard';
import { EntryExpensesSection } from '@/components/journal/EntryExpensesSection';
import { EntryFooter } from '@/components/journal/EntryFooter';
import { EntryPaySection } from '@/components/journal/EntryPaySection';
import { EntryTimesSection } from '@/components/journal/EntryTimesSection';
import { getEntryHref } from '@/components/journal/getEntryHref';
import { NewEntryDaySection } from '@/components/journal/NewEntryDaySection';
import { SavedEntryDateSection } from '@/components/journal/SavedEntryDateSection';
import { useEntryForm, type EntryFormOptions } from '@/components/journal/useEntryForm';
import { PhotosField } from '@/components/photos/PhotosField';

export function EntryForm(props: EntryFormOptions) {
  const { t } = useTranslation('journal');
  const {
    form,
    project,
    originalDay,
    conflictingEntry,
    suggestedWorkUnits,
    workUnits,
    payKrw,
    moveViolation,
    hasUnsavedEdits,
    storeDraft,
    closeDraft,
    deleteEntry,
  } = useEntryForm(props);
  const isNew = originalDay.entry === undefined;
  const openConflictingEntry = (): void => router.replace(getEntryHref(form.values));

  return (
    <FormikProvider value={form}>
      <Screen
        title={isNew ? t('logDay') : t('entry.title')}
        subtitle={isNew ? undefined : project.name}
        footer={
          conflictingEntry ? (
            <Button label={t('existingEntry.edit')} onPress={openConflictingEntry} />
          ) : (
            <EntryFooter
              workUnits={workUnits ?? 0}
              payKrw={payKrw}
              disabled={moveViolation !== null}
            />
          )
        }
      >
        {originalDay.entry ? (
          <SavedEntryDateSection
            project={project}
            savedDate={originalDay.entry.date}
            moveViolation={moveViolation}
          />
        ) : (
          <NewEntryDaySection project={project} />
        )}
        {conflictingEntry ? (
          <>
            <Banner title={t('existingEntry.title')} message={t('existingEntry.message')} />
            <EntryCard entry={conflictingEntry} project={project} onPress={openConflictingEntry} />
          </>
        ) : (
          <>
            <EntryPaySection workUnits={workUnits} suggestedWorkUnits={suggestedWorkUnits} />
            <EntryTimesSection project={project} originalAttendances={originalDay.attendances} />
            <EntryExpensesSection />
            <Card>
              <PhotosField
                name="photoIds"
                onBeforePick={storeDraft}
                isDraftRestored={props.restoredDraft !== null}
              />
            </Card>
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
        {!isNew && (
          <DeleteButton
            label={t('delete.action')}
            title={t('delete.title')}
            message={t('delete.message')}
            onConfirm={deleteEntry}
          />
        )}
        <DiscardChangesGuard hasChanges={hasUnsavedEdits} onDiscard={() => void closeDraft()} />
      </Screen>
    </FormikProvider>
  );
}
