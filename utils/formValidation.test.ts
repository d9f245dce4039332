import { dateSchema, shortTextSchema } from '@harupum/domain/fields';
import { moneyTextSchema } from '@harupum/domain/input';
import { z } from 'zod';

import { createI18n } from '@/i18n/createI18n';
import { validateFormValues } from '@/utils/formValidation';

const t = createI18n('en').getFixedT('en', 'validation');

test.each([
  ['blank text', shortTextSchema.min(1), '  ', 'This is required.'],
  ['an unset date', dateSchema, '', 'This is required.'],
  ['an unset choice', z.enum(['meals']), null, 'This is required.'],
  ['long text', shortTextSchema, 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ['a large amount', moneyTextSchema, '10,000,001', 'Enter 10,000,000 or less.'],
  ['a very large amount', moneyTextSchema, '9'.repeat(30), 'Enter 10,000,000 or less.'],
  ['an exclusive minimum', z.number().positive(), 0, 'Enter more than 0.'],
  ['an empty list', z.array(z.string()).min(1), [], 'Add at least 1.'],
  ['a validation code', moneyTextSchema, '18만', 'Enter the full amount in digits, like 180,000.'],
])('translates the issue for %s', (_description, fieldSchema, value, expected) => {
  const errors = validateFormValues(z.object({ value: fieldSchema }), { value }, t);

  expect(errors).toEqual({ value: expected });
});

test('nests an error at the path of its field', () => {
  const schema = z.object({ expenses: z.array(z.object({ amountKrw: moneyTextSchema })) });

  const errors = validateFormValues(
    schema,
    { expenses: [{ amountKrw: '1' }, { amountKrw: '' }] },
    t,
  );

  expect(errors).toEqual({ expenses: [undefined, { amountKrw: 'This is required.' }] });
});
