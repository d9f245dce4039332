const en = {};

const ko: typeof en = {};

export const syncStrings = { en, ko };
