const en = {};

const ko: typeof en = {};

export const teamStrings = { en, ko };
