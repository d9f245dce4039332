const en = {};

const ko: typeof en = {};

export const careerStrings = { en, ko };
