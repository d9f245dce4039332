import { formatMoneyInput } from '@/utils/formatMoneyInput';

function typeText(keys) {
  return [...keys].reduce((text, key) => formatMoneyInput(text + key, text), '');
}

test('groups digits as they are typed', () => {
  expect(typeText('1800000')).toBe('1,800,000');
});

test('regroups after a digit is deleted', () => {
  expect(formatMoneyInput('180,00', '180,000')).toBe('18,000');
});

test.each(['18만', '1.5', '1,5', '-5', '180,000', '180,000원'])('keeps typed %s', (text) => {
  expect(typeText(text)).toBe(text);
});

test('keeps a decimal comma that is pasted over an amount', () => {
  expect(formatMoneyInput('1,5', '180,000')).toBe('1,5');
});
