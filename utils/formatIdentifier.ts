const KOREAN_MOBILE_NUMBER_PATTERN = /^\+82(1\d)(\d{3,4})(\d{4})$/;

/** Returns `010-1234-5678` for a Korean E.164 mobile number, and any other identifier unchanged. */
export function formatIdentifier(identifier: string): string {
  return identifier.replace(KOREAN_MOBILE_NUMBER_PATTERN, '0$1-$2-$3');
}
