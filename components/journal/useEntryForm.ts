import { moneyTextSchema } from '@harupum/domain/input';
import type { JournalEntry } from '@harupum/domain/journalEntry';
import type { Project } from '@harupum/domain/project';
import { getPeriod } from '@harupum/domain/time';
import { calculatePay, suggestDayWorkUnits } from '@harupum/domain/workUnits';
import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { toast } from 'sonner-native';

import {
  createEntryFormValues,
  entryFormSchema,
  type EntryFormValues,
} from '@/components/journal/entryFormSchema';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import {
  getRowTimes,
  hasBothTimes,
  resolveManualWorkUnits,
  type DayEdit,
} from '@/store/journal/dayEdit';
import { EMPTY_DAY, type DayRecords } from '@/store/journal/dayRecords';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { saveDay } from '@/store/journal/saveDay';
import { getLastJournalDate } from '@/store/projects/getLastJournalDate';
import { selectProject, selectProjectWage } from '@/store/projects/projectSelectors';
import type { RootState } from '@/store/types';

interface Snapshot {
  /** The records that the form opened with. A later sync does not count as the user's edit. */
  originalDay: DayRecords;
  initialValues: EntryFormValues;
}

interface EntryFormState extends Pick<Snapshot, 'originalDay'> {
  form: FormikContextType<EntryFormValues>;
  project: Project;
  /** An entry of the chosen day that the form has not loaded. It prevents saving. */
  conflictingEntry: JournalEntry | undefined;
  /** Null without times. */
  suggestedWorkUnits: number | null;
  workUnits: number | null;
  /** Null while the wage is invalid. */
  payKrw: number | null;
  /** Choosing a project or a date is not an edit. */
  hasEdits: boolean;
}

function createSnapshot(
  state: RootState,
  project: Project,
  requestedDate: string | undefined,
  today: string,
): Snapshot {
  const requestedDay = requestedDate
    ? selectDayRecords(state, project.id, requestedDate)
    : EMPTY_DAY;
  const originalDay = requestedDay.entry ? requestedDay : EMPTY_DAY;
  const lastDate = getLastJournalDate(project, today);
  const newEntryDate = requestedDate && requestedDate < lastDate ? requestedDate : lastDate;
  const dayKey = { projectId: project.id, date: originalDay.entry?.date ?? newEntryDate };
  return {
    originalDay,
    initialValues: createEntryFormValues(dayKey, originalDay, selectProjectWage(state, project)),
  };
}

/** Edits the entry of `requestedDate` when there is one, and a new entry otherwise. */
export function useEntryForm(
  initialProject: Project,
  requestedDate: string | undefined,
): EntryFormState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const today = useToday();
  const [{ originalDay, initialValues }] = useState(() =>
    createSnapshot(store.getState(), initialProject, requestedDate, today),
  );

  async function submitEntry(edit: DayEdit): Promise<void> {
    await dispatch(saveDay(originalDay, edit));
    toast.success(t('saved'));
    router.dismissTo({
      pathname: '/project/[id]',
      params: { id: edit.projectId, tab: 'journal', period: getPeriod(edit.date) },
    });
  }

  const form = useSchemaForm({ schema: entryFormSchema, initialValues, onSubmit: submitEntry });
  const { values } = form;
  const { projectId, date } = values;
  const project = useAppSelector((state) => selectProject(state, projectId)) ?? initialProject;
  const projectWageKrw = useAppSelector((state) => selectProjectWage(state, project));
  const currentDay = useAppSelector((state) => selectDayRecords(state, projectId, date));

  const times = values.attendances
    .filter(hasBothTimes)
    .map((row) => getRowTimes(originalDay.attendances, row, date));
  const suggestedWorkUnits = times.length > 0 ? suggestDayWorkUnits(times) : null;
  // The form's own save creates the entry before the screen has closed.
  const isSaving = form.isSubmitting || form.status !== undefined;
  const day = isSaving ? { ...currentDay, entry: originalDay.entry } : currentDay;
  const workUnits = resolveManualWorkUnits(values, day) ?? suggestedWorkUnits;
  const wageKrw = moneyTextSchema.safeParse(values.wageKrw).data;

  return {
    form,
    project,
    originalDay,
    conflictingEntry: originalDay.entry ? undefined : day.entry,
    suggestedWorkUnits,
    workUnits,
    payKrw: wageKrw === undefined ? null : calculatePay(workUnits ?? 0, wageKrw),
    hasEdits: !isEqual(
      values,
      createEntryFormValues({ projectId, date }, originalDay, projectWageKrw),
    ),
  };
}
