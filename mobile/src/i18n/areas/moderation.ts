const es = { moderation: {}, errors: {} };

const en: typeof es = { moderation: {}, errors: {} };

export const moderation = { es, en };
