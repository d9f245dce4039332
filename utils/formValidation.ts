import { isValidationCode } from '@harupum/domain/validation';
import { setIn, type FormikErrors } from 'formik';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { formatNumber } from '@/utils/format';

type Translate = TFunction<'validation'>;

function translateTooBig(issue: z.core.$ZodIssueTooBig, t: Translate): string {
  const limit = formatNumber(Number(issue.maximum));
  if (issue.origin === 'string') return t('textTooLong', { limit });
  return issue.origin === 'array' ? t('tooManyItems', { limit }) : t('numberTooBig', { limit });
}

function translateTooSmall(issue: z.core.$ZodIssueTooSmall, t: Translate): string {
  const limit = formatNumber(Number(issue.minimum));
  if (issue.origin === 'string') return issue.input ? t('textTooShort', { limit }) : t('required');
  if (issue.origin === 'array') return t('tooFewItems', { limit });
  return issue.inclusive ? t('numberTooSmall', { limit }) : t('numberNotAbove', { limit });
}

function translateIssue(issue: z.core.$ZodIssue, t: Translate): string {
  switch (issue.code) {
    case 'custom': {
      const code: unknown = issue.params?.code;
      // A rule that only one form has carries its own translated message instead of a code.
      return isValidationCode(code) ? t(code) : issue.message;
    }
    case 'too_big':
      return translateTooBig(issue, t);
    case 'too_small':
      return translateTooSmall(issue, t);
    default:
      return (issue.input ?? '') === '' ? t('required') : t('invalid');
  }
}

/** Returns the translated first issue of each field, nested like `values`. */
export function validateFormValues<Values>(
  schema: z.ZodType,
  values: Values,
  t: Translate,
): FormikErrors<Values> {
  const issues = schema.safeParse(values, { reportInput: true }).error?.issues ?? [];
  return issues.reduceRight<FormikErrors<Values>>(
    (errors, issue) =>
      setIn(errors, issue.path.join('.'), translateIssue(issue, t)) as FormikErrors<Values>,
    {},
  );
}
