const es = { profile: {}, errors: {} };

const en: typeof es = { profile: {}, errors: {} };

export const profile = { es, en };
