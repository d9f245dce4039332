const en = {};

const ko: typeof en = {};

export const settingsStrings = { en, ko };
