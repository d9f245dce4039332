import { isSupersededBy } from '@/store/attendance/isSupersededBy';
import { buildAttendance } from '@/test/factories/journal';

const attendance = buildAttendance({ projectId: crypto.randomUUID() });

function buildSaveMutation(fields = {}) {
  const input = { ...attendance, ...fields };
  return { type: 'saveAttendance', payload: { id: input.id, input } };
}

const clockIn = buildSaveMutation({ clockOutAt: null });
const position = buildSaveMutation({ clockOutAt: null, inLat: 37.5, inLng: 127 });
const clockOut = buildSaveMutation();
const deletion = { type: 'deleteAttendance', payload: { id: attendance.id } };
const notes = { type: 'saveEntry', payload: { id: crypto.randomUUID(), input: { notes: '우천' } } };

test.each([
  ['a position after a clock-out', [position], clockOut],
  ['a clock-in after its position', [clockIn], position],
  ['a clock-out after a deletion', [clockOut], deletion],
])('supersedes %s is sent', (_description, failedMutations, sentMutation) => {
  expect(isSupersededBy({ mutations: failedMutations }, { mutations: [sentMutation] })).toBe(true);
});

test.each([
  ['a clock-out after a retried clock-in', [clockOut], clockIn],
  ['a position after a retried clock-in', [position], clockIn],
  ['an item with notes after its attendance', [clockOut, notes], clockOut],
  [
    'a clock-out after another attendance',
    [clockOut],
    buildSaveMutation({ id: crypto.randomUUID() }),
  ],
])('keeps %s is sent', (_description, failedMutations, sentMutation) => {
  expect(isSupersededBy({ mutations: failedMutations }, { mutations: [sentMutation] })).toBe(false);
});
