const es = { photos: {}, errors: {} };

const en: typeof es = { photos: {}, errors: {} };

export const photos = { es, en };
