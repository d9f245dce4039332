import { sortBy } from 'es-toolkit';

import { createAttendanceRow, type DayEdit } from '@/store/journal/dayEdit';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { saveDay } from '@/store/journal/saveDay';

import { type DayKey, getSeoulDate, MS_PER_HOUR } from './JournalModel';
import type { ModelPhone } from './ModelPhone';
import { timeSource } from './modelServer';
import type { Scenario } from './scenario';

/** A step acts on what its phone displays, and updates the model only when it shows success. */
export type Steps = Record<string, (context: StepContext) => Promise<void>>;

export interface StepContext extends Pick<Scenario, 'model' | 'projects'> {
  scenario: Scenario;
  phone: ModelPhone;
  /** Selects the step's record, day or option. */
  choice: number;
  /** Differs in each step, so that a value identifies the write that stored it. */
  uniqueKrw: number;
}

export function chooseItem<Item>(items: readonly Item[], choice: number): Item {
  return items[choice % items.length];
}

/** Sorts by content, because ids differ between two runs of one sequence. */
export function chooseRecord({ phone, projects, choice }: StepContext, resource) {
  const getProjectIndex = ({ projectId }) => projects.findIndex(({ id }) => id === projectId);
  const sortKeys = [getProjectIndex, 'date', 'clockInAt', 'clockOutAt', 'amountKrw'];
  return chooseItem(sortBy(phone.listRecords(resource), sortKeys), choice);
}

/** Mostly today on the first project, so that the phones' writes conflict. */
export function chooseDay({ projects, choice }: StepContext): DayKey {
  const ageMs = chooseItem([0, 0, 24], choice) * MS_PER_HOUR;
  const project = projects[chooseItem([0, 0, 0, 0, 1], choice)];
  return { projectId: project.id, date: getSeoulDate(timeSource.now().getTime() - ageMs) };
}

export function openDay(phone: ModelPhone, { projectId, date }: DayKey) {
  return { ...selectDayRecords(phone.state, projectId, date), photoIds: [] };
}

/** Opens the entry form, applies `getChanges` to its values and saves it. */
export function editDay(
  { phone, model, projects }: StepContext,
  { projectId, date }: DayKey,
  getChanges: (values: DayEdit) => Partial<DayEdit>,
  onSuccess?: () => void,
): Promise<void> {
  const original = openDay(phone, { projectId, date });
  const { entry } = original;
  const values = {
    projectId,
    date,
    attendances: original.attendances.map(createAttendanceRow).filter(Boolean),
    workUnits: entry?.workUnitsSource === 'manual' ? entry.workUnits : null,
    wageKrw: entry?.wageKrw ?? projects.find(({ id }) => id === projectId).defaultWageKrw,
    expenses: original.expenses,
    photoIds: [],
    notes: entry?.notes ?? '',
  };
  const edit = { ...values, ...getChanges(values) };
  // The form of a new day without times displays 1.0 units.
  const isFullDay = !entry && original.attendances.length + edit.attendances.length === 0;
  const typedUnits = edit.workUnits ?? (isFullDay ? 1 : null);

  return phone.runAction(saveDay(original, edit), () => {
    const day = model.getDay(edit);
    if (typedUnits !== values.workUnits) day.typedUnits.writeValue(phone, typedUnits);
    if (edit.wageKrw !== values.wageKrw) day.wageKrw.writeValue(phone, edit.wageKrw);
    if (edit.notes !== values.notes) day.notes.writeValue(phone, edit.notes);
    onSuccess?.();
  });
}
