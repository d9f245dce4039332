const en = {};

const ko: typeof en = {};

export const documentsStrings = { en, ko };
