const es = { market: {}, errors: {} };

const en: typeof es = { market: {}, errors: {} };

export const market = { es, en };
