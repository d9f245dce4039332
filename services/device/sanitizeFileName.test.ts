import { sanitizeFileName } from './sanitizeFileName';

test.each([
  ['한빛아파트, 2공구 (2026-03).csv', '한빛아파트, 2공구 (2026-03).csv'],
  ['101동/102동.pdf', '101동_102동.pdf'],
  ['../../users.csv', '_._.._users.csv'],
  ['[긴급] A|B^^.pdf', '_긴급_ A_B__.pdf'],
  ['first\nsecond.csv', 'first_second.csv'],
])('converts %j to %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('truncates a long name between code points and keeps its extension', () => {
  expect(sanitizeFileName(`${'👷'.repeat(100)}.pdf`)).toBe(`${'👷'.repeat(60)}.pdf`);
});
