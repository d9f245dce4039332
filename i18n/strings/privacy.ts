const en = {};

const ko: typeof en = {};

export const privacyStrings = { en, ko };
