/** The API message of each field rule that zod has no built-in check for. */
const VALIDATION_MESSAGES = {
  invalidCharacter: 'must not contain NUL characters or unpaired surrogates',
  dateOutOfRange: 'year must be 1900-2999',
  invalidIdentifier: 'must be a mobile phone number or an e-mail address',
  invalidSignInCode: 'must be 6 digits',
  invalidInviteCode: 'must be an 8-character code or an invite link',
  invalidMoney: 'must be a whole number of won, in digits',
  invalidCoordinate: 'must be a number in decimal degrees',
  swappedCoordinates: 'latitude and longitude are swapped',
  incompleteCoordinates: 'latitude and longitude must both be set or both be null',
  endDateBeforeStartDate: 'endDate must not be before startDate',
  clockOutBeforeClockIn: 'clockOutAt must not be before clockInAt',
  clockOutRequired: 'clockOutAt is required when source is manual or autoClosed is true',
  attendanceTooLong: 'an attendance must last at most 24 hours',
  payMinAbovePayMax: 'payMinKrw must not exceed payMaxKrw',
  workDayRequired: 'workDays must contain at least one weekday',
} as const;

export type ValidationCode = keyof typeof VALIDATION_MESSAGES;

export function isValidationCode(code: unknown): code is ValidationCode {
  return typeof code === 'string' && Object.hasOwn(VALIDATION_MESSAGES, code);
}

export type CustomIssue = {
  code: 'custom';
  message: string;
  params: { code: ValidationCode };
  path: string[];
};

/** Returns the argument for zod's `refine` or `addIssue`. Forms translate `params.code`. */
export function createIssue(code: ValidationCode, fieldName?: string): CustomIssue {
  return {
    code: 'custom',
    message: VALIDATION_MESSAGES[code],
    params: { code },
    path: fieldName ? [fieldName] : [],
  };
}
