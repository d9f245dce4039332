const en = {};

const ko: typeof en = {};

export const projectsStrings = { en, ko };
