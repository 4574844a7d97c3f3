const es = { home: {}, errors: {} };

const en: typeof es = { home: {}, errors: {} };

export const home = { es, en };
