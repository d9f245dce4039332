const en = {};

const ko: typeof en = {};

export const homeStrings = { en, ko };
