const es = { search: {}, errors: {} };

const en: typeof es = { search: {}, errors: {} };

export const search = { es, en };
