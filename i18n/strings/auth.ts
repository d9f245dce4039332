const en = {};

const ko: typeof en = {};

export const authStrings = { en, ko };
