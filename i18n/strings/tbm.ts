const en = {};

const ko: typeof en = {};

export const tbmStrings = { en, ko };
