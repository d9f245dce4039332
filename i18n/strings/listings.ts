const en = {};

const ko: typeof en = {};

export const listingsStrings = { en, ko };
