const en = {};

const ko: typeof en = {};

export const payStrings = { en, ko };
