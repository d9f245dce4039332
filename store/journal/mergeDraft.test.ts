import { mergeDraft } from '@/store/journal/mergeDraft';

const lunch = { id: 'lunch', category: 'meals', amountKrw: '12,000', memo: '' };
const busFare = { id: 'bus', category: 'transport', amountKrw: '3,000', memo: '' };
const gloves = { id: 'gloves', category: 'tools', amountKrw: '5,000', memo: '' };
const baseValues = {
  projectId: 'project',
  date: '2026-03-06',
  attendances: [],
  workUnits: 1,
  wageKrw: '180,000',
  expenses: [lunch],
  photoIds: ['first', 'second'],
  notes: '',
};

function mergeChanges({ edited = {}, synced = {} }) {
  return mergeDraft(
    { baseValues, values: { ...baseValues, ...edited } },
    { ...baseValues, ...synced },
  );
}

test('takes the synced value of a field that the user did not edit', () => {
  const merged = mergeChanges({ edited: { notes: '배근' }, synced: { workUnits: 2 } });

  expect(merged).toEqual({ ...baseValues, notes: '배근', workUnits: 2 });
});

test("takes the user's value of a field that both sides changed", () => {
  const merged = mergeChanges({ edited: { workUnits: 1.5 }, synced: { workUnits: 2 } });

  expect(merged.workUnits).toBe(1.5);
});

test('keeps both texts when both sides changed the notes', () => {
  const merged = mergeChanges({ edited: { notes: '배근' }, synced: { notes: '타설' } });

  expect(merged.notes).toBe('타설\n배근');
});

test('merges an expense field by field', () => {
  const merged = mergeChanges({
    edited: { expenses: [{ ...lunch, memo: '함바' }] },
    synced: { expenses: [{ ...lunch, amountKrw: '9,000' }] },
  });

  expect(merged.expenses).toEqual([{ ...lunch, memo: '함바', amountKrw: '9,000' }]);
});

test('keeps the expenses that either side added', () => {
  const merged = mergeChanges({
    edited: { expenses: [lunch, gloves] },
    synced: { expenses: [lunch, busFare] },
  });

  expect(merged.expenses).toEqual([lunch, busFare, gloves]);
});

test.each(['edited', 'synced'])('omits an expense that the %s side removed', (side) => {
  expect(mergeChanges({ [side]: { expenses: [] } }).expenses).toEqual([]);
});

test('applies the photo additions and removals of both sides', () => {
  const merged = mergeChanges({
    edited: { photoIds: ['first', 'picked'] },
    synced: { photoIds: ['second', 'uploaded'] },
  });

  expect(merged.photoIds).toEqual(['uploaded', 'picked']);
});

test('duplicates nothing when the draft was already saved', () => {
  const changes = { notes: '배근', expenses: [lunch, gloves], photoIds: ['picked'] };

  expect(mergeChanges({ edited: changes, synced: changes })).toEqual({ ...baseValues, ...changes });
});
