const es = { map: { label: 'Mapa del Delta', credit: '© OpenStreetMap · No apto para navegar' }, errors: {} };

const en: typeof es = {
  map: { label: 'Map of the Delta', credit: '© OpenStreetMap · Not for navigation' },
  errors: {},
};

export const map = { es, en };
