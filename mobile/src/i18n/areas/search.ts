const es = {
  search: {
    title: 'Buscar',
    prompt: 'Servicios, lanchas, lugares…',
    hint: 'Escribí al menos 2 letras: un nombre, un oficio, una zona o lo que quieras comprar.',
    byCategory: 'Por rubro',
    sections: 'Secciones',
    group: { businesses: 'Negocios', listings: 'Avisos', places: 'Lugares', rentals: 'Empresas de alquiler' },
    showMore: 'Ver {{more}} más',
    narrowDown: 'Son los {{shown}} mejores resultados. Sumá una palabra para afinar.',
    noResults: 'Sin resultados para «{{query}}»',
    tryAgain: 'Probá con otra palabra o entrá a una sección.',
    didYouMean: '¿Buscabas esto?',
    mostViewed: 'Los más vistos',
    listingsNeedConnection: 'Buscamos en lo guardado en este equipo. Los avisos necesitan conexión.',
  },
  errors: {},
};

const en: typeof es = {
  search: {
    title: 'Search',
    prompt: 'Services, boats, places…',
    hint: 'Type at least 2 letters: a name, a trade, a zone or something to buy.',
    byCategory: 'By category',
    sections: 'Sections',
    group: { businesses: 'Businesses', listings: 'Listings', places: 'Places', rentals: 'Rental companies' },
    showMore: 'Show {{more}} more',
    narrowDown: 'These are the best {{shown}} matches. Add a word to narrow them down.',
    noResults: 'No results for “{{query}}”',
    tryAgain: 'Try another word, or open a section.',
    didYouMean: 'Did you mean',
    mostViewed: 'Most viewed',
    listingsNeedConnection: 'We searched what this device has stored. Listings need a connection.',
  },
  errors: {},
};

export const search = { es, en };
