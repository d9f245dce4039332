const en = {};

const ko: typeof en = {};

export const journalStrings = { en, ko };
