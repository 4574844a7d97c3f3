const es = { boat: {}, errors: {} };

const en: typeof es = { boat: {}, errors: {} };

export const boat = { es, en };
