const es = { directory: {}, errors: {} };

const en: typeof es = { directory: {}, errors: {} };

export const directory = { es, en };
