const en = {};

const ko: typeof en = {};

export const mapStrings = { en, ko };
