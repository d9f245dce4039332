import { moneyTextSchema } from '@harupum/domain/input';
import type { JournalEntry } from '@harupum/domain/journalEntry';
import type { Project } from '@harupum/domain/project';
import { getPeriod } from '@harupum/domain/time';
import { calculatePay, suggestDayWorkUnits } from '@harupum/domain/workUnits';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import type { FormikContextType } from 'formik';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { toast } from 'sonner-native';

import { createFormSnapshot } from '@/components/journal/createFormSnapshot';
import { useDraftStorage, type DraftStorage } from '@/components/journal/useDraftStorage';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  getRowTimes,
  hasBothTimes,
  resolveManualWorkUnits,
  type DayEdit,
  type DaySnapshot,
} from '@/store/journal/dayEdit';
import type { DayKey } from '@/store/journal/dayRecords';
import { deleteDay } from '@/store/journal/deleteDay';
import type { EntryDraft } from '@/store/journal/entryDrafts';
import {
  createEntryFormValues,
  entryFormSchema,
  type EntryFormValues,
} from '@/store/journal/entryFormSchema';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { mergeDraft } from '@/store/journal/mergeDraft';
import { selectMoveViolation, type MoveViolation } from '@/store/journal/moveEntry';
import { saveDay } from '@/store/journal/saveDay';
import { selectProject, selectProjectWage } from '@/store/projects/projectSelectors';
import type { RootState } from '@/store/types';

export interface EntryFormOptions {
  initialProject: Project;
  requestedDate: string | undefined;
  restoredDraft: EntryDraft | null;
}

interface EntryFormState extends DraftStorage {
  form: FormikContextType<EntryFormValues>;
  project: Project;
  originalDay: DaySnapshot;
  /** An entry on the day chosen for a new entry. It prevents saving. */
  conflictingEntry: JournalEntry | undefined;
  /** Why a saved entry cannot move to the chosen date. */
  moveViolation: MoveViolation | null;
  /** Null without times. */
  suggestedWorkUnits: number | null;
  workUnits: number | null;
  /** Null while the wage is invalid. */
  payKrw: number | null;
  hasUnsavedEdits: boolean;
  deleteEntry: () => Promise<void>;
}

function returnToJournal({ projectId, date }: DayKey): void {
  router.dismissTo({
    pathname: '/project/[id]',
    params: { id: projectId, tab: 'journal', period: getPeriod(date) },
  });
}

export function useEntryForm({
  initialProject,
  requestedDate,
  restoredDraft,
}: EntryFormOptions): EntryFormState {
  const { t } = useTranslation(['journal', 'common']);
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const today = useToday();
  const { createId } = useDeviceServices();
  const [draftId] = useState(() => restoredDraft?.id ?? createId());
  const [{ originalDay, originalValues }] = useState(() =>
    createFormSnapshot(store.getState(), initialProject, requestedDate, today),
  );
  const [initialValues] = useState(() =>
    restoredDraft ? mergeDraft(restoredDraft, originalValues) : originalValues,
  );
  const [completedDay, setCompletedDay] = useState<DayKey | null>(null);
  const savedEntry = originalDay.entry;

  const form = useSchemaForm({ schema: entryFormSchema, initialValues, onSubmit: submitEntry });
  const { values } = form;
  const { projectId, date } = values;
  const project = useAppSelector((state) => selectProject(state, projectId)) ?? initialProject;
  const projectWageKrw = useAppSelector((state) => selectProjectWage(state, project));
  const currentDay = useAppSelector((state) => selectDayRecords(state, projectId, date));
  const moveViolation = useAppSelector((state) =>
    savedEntry ? selectMoveViolation(state, savedEntry, date) : null,
  );

  const times = values.attendances
    .filter(hasBothTimes)
    .map((row) => getRowTimes(originalDay.attendances, row, savedEntry?.date ?? date));
  const suggestedWorkUnits = times.length > 0 ? suggestDayWorkUnits(times) : null;
  // The form's own save creates the entry before the screen has closed.
  const isSaving = form.isSubmitting || form.status !== undefined;
  const conflictingEntry = savedEntry || isSaving ? undefined : currentDay.entry;
  const workUnits =
    resolveManualWorkUnits(values, { ...currentDay, entry: savedEntry }) ?? suggestedWorkUnits;
  const wageKrw = moneyTextSchema.safeParse(values.wageKrw).data;

  // Choosing the project or the date of a new entry is not an edit.
  const baseValues = savedEntry
    ? originalValues
    : createEntryFormValues({ projectId, date }, originalDay, projectWageKrw);
  const hasEdits = !isEqual(values, baseValues);
  const entryDate = conflictingEntry ? undefined : baseValues.date;
  const draftStorage = useDraftStorage({ id: draftId, entryDate, baseValues, values }, hasEdits);

  async function submitEntry(edit: DayEdit): Promise<void> {
    await dispatch(saveDay(originalDay, edit));
    await draftStorage.closeDraft();
    toast.success(t('common:saved'));
    setCompletedDay(edit);
  }

  async function deleteEntry(): Promise<void> {
    await dispatch(deleteDay(originalDay));
    await draftStorage.closeDraft();
    toast.success(t('delete.done'));
    setCompletedDay(originalValues);
  }

  // Navigation follows the render in which `hasUnsavedEdits` is false, or the guard would block it.
  useEffect(() => {
    if (completedDay) returnToJournal(completedDay);
  }, [completedDay]);

  return {
    ...draftStorage,
    form,
    project,
    originalDay,
    conflictingEntry,
    moveViolation,
    suggestedWorkUnits,
    workUnits,
    payKrw: wageKrw === undefined ? null : calculatePay(workUnits ?? 0, wageKrw),
    hasUnsavedEdits: hasEdits && completedDay === null,
    deleteEntry,
  };
}
