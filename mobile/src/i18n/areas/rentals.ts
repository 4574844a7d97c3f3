const es = { rentals: {}, errors: {} };

const en: typeof es = { rentals: {}, errors: {} };

export const rentals = { es, en };
