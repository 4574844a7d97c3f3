const es = {
  emergency: {
    title: 'Emergencia',
    subtitle: 'Funciona sin datos móviles',
    coastGuard: 'Prefectura Naval',
    crashed: 'Esta pantalla falló',
  },
  offline: {
    ready: 'Lista para usar sin conexión',
    notReady: 'Todavía no funciona sin conexión',
    kept: 'Las emergencias, el directorio, los lugares y el mapa están guardados en este equipo.',
    notPersistent: 'El navegador puede borrarlos si le falta espacio. Agregarla al inicio ayuda a conservarlos.',
    obstacle: {
      storing: 'Estamos guardando la app. Dejala abierta un momento.',
      needs_https: 'Esta dirección no usa HTTPS. Sin eso, el navegador no guarda la app ni da tu ubicación.',
      unsupported: 'Este navegador no guarda la app. Probá con otro, o fuera del modo privado.',
      failed: 'No pudimos guardar la app. Lo intentamos de nuevo cuando haya señal y espacio.',
      no_catalog: 'Falta bajar el directorio. Se baja solo cuando hay señal.',
      no_room: 'No queda espacio para guardar el directorio. Liberá un poco.',
    },
    install: 'Agregar a la pantalla de inicio',
    newRelease: 'Hay una versión nueva',
    update: 'Actualizar',
    updateNow: 'Pasar a la versión nueva',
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
  offline: {
    ready: 'Ready offline',
    notReady: 'Not ready offline yet',
    kept: 'Emergency numbers, the directory, places and the map are stored on this device.',
    notPersistent: 'The browser may clear them when short of space. Adding the app to the home screen helps keep them.',
    obstacle: {
      storing: 'Storing the app. Keep it open for a moment.',
      needs_https:
        'This address does not use HTTPS. Without it, the browser neither stores the app nor gives your location.',
      unsupported: 'This browser does not store the app. Try another, or leave private mode.',
      failed: 'We could not store the app. We will try again when there is signal and space.',
      no_catalog: 'The directory is still to be downloaded. That happens by itself when there is signal.',
      no_room: 'There is no room to store the directory. Free some space.',
    },
    install: 'Add to home screen',
    newRelease: 'There is a new version',
    update: 'Update',
    updateNow: 'Switch to the new version',
  },
  errors: {},
};

export const emergency = { es, en };
