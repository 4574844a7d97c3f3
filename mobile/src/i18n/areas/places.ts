const es = { places: {}, errors: {} };

const en: typeof es = { places: {}, errors: {} };

export const places = { es, en };
