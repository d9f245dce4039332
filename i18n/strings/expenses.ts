const en = {};

const ko: typeof en = {};

export const expensesStrings = { en, ko };
