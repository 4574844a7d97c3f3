const es = {
  emergency: {
    title: 'Emergencia',
    subtitle: 'Funciona sin datos móviles',
    coastGuard: 'Prefectura Naval',
    crashed: 'Esta pantalla falló',
  },
  errors: {},
};

const en: typeof es = {
  emergency: {
    title: 'Emergency',
    subtitle: 'Works without mobile data',
    coastGuard: 'Coast guard',
    crashed: 'This screen failed',
  },
  errors: {},
};

export const emergency = { es, en };
