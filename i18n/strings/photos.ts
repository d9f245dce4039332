const en = {};

const ko: typeof en = {};

export const photosStrings = { en, ko };
