const en = {};

const ko: typeof en = {};

export const calendarStrings = { en, ko };
