const en = {};

const ko: typeof en = {};

export const companyStrings = { en, ko };
