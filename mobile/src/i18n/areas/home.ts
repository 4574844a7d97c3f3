const es = {
  audience: {
    question: '¿Cómo vivís el Delta?',
    effect: 'Cambia qué ves primero. No oculta nada.',
    name: { boater: 'Navego', tourist: 'De visita', river_user: 'Vivo el río' },
  },
  dock: { title: 'Mi muelle', set: 'Marcá tu muelle', purpose: 'Para ver qué hay cerca y empezar ahí tus salidas.' },
  errors: {},
};

const en: typeof es = {
  audience: {
    question: 'How do you use the Delta?',
    effect: 'It changes what you see first. It hides nothing.',
    name: { boater: 'Boating', tourist: 'Visiting', river_user: 'River life' },
  },
  dock: { title: 'My dock', set: 'Set your dock', purpose: 'To see what is near it and start your trips there.' },
  errors: {},
};

export const home = { es, en };
