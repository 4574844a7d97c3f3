const es = {
  map: {
    label: 'Mapa del Delta',
    credit: '© OpenStreetMap · No apto para navegar',
    failed: 'No pudimos cargar el mapa. Recargá la app cuando vuelva la señal.',
    controls: { zoomIn: 'Acercar', zoomOut: 'Alejar', cluster: 'Grupo de # lugares', position: 'Estás acá' },
    position: {
      denied: 'No tenemos permiso para usar tu ubicación. Podés darlo en los ajustes del equipo.',
      no_fix: 'No pudimos ubicarte. Probá de nuevo a cielo abierto.',
    },
    picker: {
      hint: 'Tocá el mapa para marcar el punto.',
      useMine: 'Usar mi posición',
      paste: 'Coordenadas o enlace de un mapa',
      outside: 'Este punto queda fuera del Delta. Revisá que sea el correcto.',
    },
  },
  errors: {
    unreadable_position: 'No entendimos esas coordenadas. Por ejemplo: -34.4167, -58.5833.',
    link_without_position: 'Ese enlace no trae coordenadas. Abrilo, mantené apretado el lugar y copiá los números.',
  },
};

const en: typeof es = {
  map: {
    label: 'Map of the Delta',
    credit: '© OpenStreetMap · Not for navigation',
    failed: "We couldn't load the map. Reload the app when the signal is back.",
    controls: { zoomIn: 'Zoom in', zoomOut: 'Zoom out', cluster: 'Group of # places', position: 'You are here' },
    position: {
      denied: "We aren't allowed to use your location. You can allow it in the device's settings.",
      no_fix: "We couldn't locate you. Try again under open sky.",
    },
    picker: {
      hint: 'Tap the map to set the pin.',
      useMine: 'Use my position',
      paste: 'Coordinates or a map link',
      outside: 'This point is outside the Delta. Check that it is the right one.',
    },
  },
  errors: {
    unreadable_position: "We couldn't read those coordinates. For example: -34.4167, -58.5833.",
    link_without_position: 'That link holds no coordinates. Open it, press and hold the place, and copy the numbers.',
  },
};

export const map = { es, en };
