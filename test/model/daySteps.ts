import { selectOpenAttendance } from '@/store/attendance/attendanceSelectors';
import {
  cancelAttendance,
  clockIn,
  clockOut,
  saveAttendanceTimes,
} from '@/store/attendance/attendanceThunks';
import { deleteDay } from '@/store/journal/deleteDay';

import { isOverdue, MS_PER_HOUR } from './JournalModel';
import { timeSource } from './modelServer';
import { chooseDay, chooseItem, chooseRecord, editDay, openDay, type Steps } from './stepContext';

export const daySteps: Steps = {
  async tapClockButton(context) {
    const { phone, model } = context;
    const now = timeSource.now();
    const attendance = selectOpenAttendance(phone.state);
    if (attendance && !isOverdue(attendance.clockInAt, now)) {
      return phone.runAction(clockOut(attendance), () =>
        model.attendances.get(attendance.id)?.clockOutTaps.push(now.toISOString()),
      );
    }
    const { projectId } = chooseDay(context);
    await phone.runAction(clockIn(projectId), (id) =>
      model.addAttendance(phone, id, projectId, now.toISOString()),
    );
  },

  async cancelClockIn(context) {
    const { phone, model } = context;
    const attendance = selectOpenAttendance(phone.state);
    if (!attendance) return;
    await phone.runAction(cancelAttendance(attendance), () =>
      model.deleteAttendance(phone, attendance.id),
    );
  },

  async correctTimes(context) {
    const { phone, model, choice } = context;
    const attendance = chooseRecord(context, 'attendances');
    if (!attendance?.clockOutAt) return;
    const endMs = timeSource.now().getTime() - chooseItem([0, 1, 24], choice) * MS_PER_HOUR;
    const startMs = endMs - chooseItem([3, 4, 9, 12, 15, 18, 21], choice) * MS_PER_HOUR;
    const times = {
      clockInAt: new Date(startMs).toISOString(),
      clockOutAt: new Date(endMs).toISOString(),
    };
    await phone.runAction(saveAttendanceTimes(attendance, times), () =>
      model.typeTimes(phone, attendance.id, times),
    );
  },

  async addTimes(context) {
    const { phone, model, choice } = context;
    const { projectId, date } = chooseDay(context);
    const endTime = chooseItem(['10:59', '11:00', '18:59', '19:00'], choice);
    const row = { id: crypto.randomUUID(), startTime: '07:00', endTime, isConfirmed: false };
    const clockInAt = new Date(`${date}T07:00+09:00`).toISOString();
    const clockOutAt = new Date(`${date}T${endTime}+09:00`).toISOString();
    const addRow = ({ attendances }) => ({ attendances: [...attendances, row] });
    await editDay(context, { projectId, date }, addRow, () => {
      model.addAttendance(phone, row.id, projectId, clockInAt);
      model.typeTimes(phone, row.id, { clockInAt, clockOutAt });
    });
  },

  async editEntry(context) {
    const { choice, uniqueKrw } = context;
    const workUnits = chooseItem([0, 0.5, 1, 1.5, 2, 2.5, 3], choice);
    const notes = `Notes ${uniqueKrw}`;
    const edits = [{ workUnits }, { notes }, { wageKrw: uniqueKrw }, { workUnits, notes }];
    await editDay(context, chooseDay(context), () => chooseItem(edits, choice));
  },

  async deleteEntry(context) {
    const { phone, model } = context;
    const entry = chooseRecord(context, 'journalEntries');
    if (!entry) return;
    const displayed = openDay(phone, entry);
    await phone.runAction(deleteDay(displayed), () => {
      for (const { id, clockOutAt } of displayed.attendances) {
        if (clockOutAt !== null) model.deleteAttendance(phone, id);
      }
      for (const { id } of displayed.expenses) model.expenses.delete(id);
      const day = model.getDay(entry);
      day.typedUnits.writeValue(phone, null);
      day.wageKrw.writeValue(phone, null);
      day.notes.writeValue(phone, '');
    });
  },
};
