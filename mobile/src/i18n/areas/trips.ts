const es = { trips: {}, errors: {} };

const en: typeof es = { trips: {}, errors: {} };

export const trips = { es, en };
