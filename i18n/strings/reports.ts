const en = {};

const ko: typeof en = {};

export const reportsStrings = { en, ko };
