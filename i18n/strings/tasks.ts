const en = {};

const ko: typeof en = {};

export const tasksStrings = { en, ko };
