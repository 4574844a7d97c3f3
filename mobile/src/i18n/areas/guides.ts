export const esGuides = {
  title: 'Guías',
  more: 'Más guías',
  casting_off: {
    title: 'Antes de zarpar',
    summary: 'Papeles, combustible y a quién avisar.',
    points: [
      {
        lead: 'Papeles',
        text: 'Mirá que el carnet y la matrícula estén a bordo y fijate cuándo vencen. En Mi barco podés guardar una copia que se abre sin señal. Ante una duda sobre qué llevar, consultá a Prefectura.',
      },
      {
        lead: 'Combustible',
        text: 'Una buena costumbre: un tercio para ir, un tercio para volver y un tercio de reserva. El cálculo de una salida es aproximado; con corriente en contra o mucha carga se gasta más.',
      },
      {
        lead: 'Avisá en tierra',
        text: 'Decile a alguien adónde vas, cuántos son y a qué hora volvés. Avisale también cuando llegues.',
      },
      {
        lead: 'Viento y río',
        text: 'Mirá el pronóstico. La sudestada hace crecer el río; el viento del oeste o del noroeste lo baja.',
      },
      {
        lead: 'Por las dudas',
        text: 'Un chaleco para cada persona y el teléfono cargado. Prefectura atiende en el 106 y en el canal 16 de VHF.',
      },
    ],
  },
  first_visit: {
    title: 'Primera vez en el Delta',
    summary: 'Cómo moverte y qué llevar.',
    points: [
      {
        lead: 'Las calles son ríos',
        text: 'Una dirección de la isla es un río más un número o el nombre de un muelle, como «Río Carapachay 900». Anotá la de tu destino.',
      },
      {
        lead: 'Cómo llegar',
        text: 'A la mayoría de los lugares se llega por agua: en lancha colectiva, en lancha taxi o en una alquilada. Antes de salir, preguntá a qué hora es la última vuelta.',
      },
      {
        lead: 'Llamá antes',
        text: 'Los horarios cambian con la temporada, el tiempo y la altura del río. Confirmá que esté abierto y que haya dónde bajar.',
      },
      {
        lead: 'Qué llevar',
        text: 'Agua, protector solar, repelente, un abrigo y algo de efectivo. La señal va y viene: los lugares quedan guardados en esta app.',
      },
      {
        lead: 'Si algo sale mal',
        text: 'Tocá SOS. Te muestra tu posición, qué decir y los números de Prefectura (106) y de emergencias (911).',
      },
    ],
  },
  glossary: {
    title: 'Palabras del río',
    summary: 'Un glosario corto para entenderse.',
    points: [
      { lead: 'Amarra', text: 'El lugar donde queda atada una embarcación.' },
      { lead: 'Arroyo', text: 'Un curso de agua angosto entre islas.' },
      { lead: 'Bajante', text: 'Río bajo por viento del oeste o del noroeste.' },
      { lead: 'Carnet', text: 'La licencia para conducir una embarcación: conductor náutico o timonel.' },
      { lead: 'Colectiva', text: 'La lancha de pasajeros que va parando en los muelles.' },
      { lead: 'Gomón', text: 'Un bote inflable. Con fondo rígido es un semirrígido.' },
      { lead: 'Guardería', text: 'Donde se guardan las lanchas fuera del agua, cada una en su «cama».' },
      { lead: 'Matrícula', text: 'El registro de una embarcación.' },
      { lead: 'Parador, recreo', text: 'Un lugar junto al río para comer y pasar el día.' },
      { lead: 'Prefectura', text: 'La autoridad que cuida la navegación. Atiende en el 106.' },
      { lead: 'Sudestada', text: 'Viento del sudeste, que hace crecer el río.' },
    ],
  },
  river_level: {
    title: 'Sudestada y bajante',
    summary: 'Qué le hace el viento al río.',
    points: [
      {
        lead: 'Sudestada: el río sube',
        text: 'El viento del sudeste empuja el agua hacia el Delta. Puede tapar muelles y caminos en pocas horas.',
      },
      {
        lead: 'Si viene agua',
        text: 'Dale cabo a la amarra, levantá lo que pueda flotar o mojarse y no toques instalaciones eléctricas que haya alcanzado el agua.',
      },
      {
        lead: 'Bajante: el río baja',
        text: 'El viento del oeste o del noroeste se lleva el agua. Las amarras quedan en seco y asoman troncos y bancos.',
      },
      {
        lead: 'Si falta agua',
        text: 'Levantá el motor, llevá el bote a lo hondo a tiempo y evitá los arroyos chicos. Las escaleras que quedan al aire resbalan.',
      },
      {
        lead: 'Si necesitás ayuda',
        text: 'Prefectura atiende en el 106 y Defensa Civil en el 103. Decí tu río y tu muelle.',
      },
    ],
  },
  being_seen: {
    title: 'Que te vean',
    summary: 'En kayak, canoa o bote chico.',
    points: [
      {
        lead: 'Colores vivos',
        text: 'Desde una lancha, un bote bajo se pierde entre las olas y los reflejos. Llevá puesto un chaleco de color fuerte.',
      },
      {
        lead: 'Cerca de la costa',
        text: 'Dejá libre el centro del río. En curvas y bocas de arroyo, andá como si no te hubieran visto.',
      },
      { lead: 'Cruzá corto', text: 'Mirá a los dos lados y cruzá derecho. Si son varios, crucen juntos.' },
      { lead: 'Luz y sonido', text: 'Tené a mano un silbato y una luz blanca, por si cae la tarde o baja la niebla.' },
      {
        lead: 'Las olas',
        text: 'Recibí de proa la ola de las lanchas y no te quedes pegado a muelles ni tablestacados, donde rebota.',
      },
    ],
  },
};

export const enGuides: typeof esGuides = {
  title: 'Guides',
  more: 'More guides',
  casting_off: {
    title: 'Before casting off',
    summary: 'Papers, fuel and who to tell.',
    points: [
      {
        lead: 'Papers',
        text: 'See that your licence (carnet) and registration (matrícula) are aboard, and when they expire. My boat keeps a copy that opens with no signal. If in doubt about what to carry, ask the coast guard.',
      },
      {
        lead: 'Fuel',
        text: "A good habit: a third to go, a third to come back and a third in reserve. A trip's figure is an estimate; you burn more against the current or with a heavy load.",
      },
      {
        lead: 'Tell someone ashore',
        text: 'Say where you are going, how many you are and when you will be back. Tell them when you are in, too.',
      },
      {
        lead: 'Wind and river',
        text: 'Check the forecast. A south-east wind raises the river; a west or north-west wind lowers it.',
      },
      {
        lead: 'Just in case',
        text: 'A life jacket for each person and a charged phone. The coast guard answers on 106 and VHF channel 16.',
      },
    ],
  },
  first_visit: {
    title: 'First time in the Delta',
    summary: 'Getting around and what to bring.',
    points: [
      {
        lead: 'The streets are rivers',
        text: "An island address is a river plus a number or a dock's name, such as “Río Carapachay 900”. Write down the one you are going to.",
      },
      {
        lead: 'Getting there',
        text: 'Most places are reached by water: by public launch (lancha colectiva), water taxi or rented boat. Before you leave, ask when the last one comes back.',
      },
      {
        lead: 'Call ahead',
        text: 'Hours change with the season, the weather and the height of the river. Check that the place is open and that you can land there.',
      },
      {
        lead: 'What to bring',
        text: 'Water, sunscreen, insect repellent, a warm layer and some cash. The signal comes and goes: this app keeps the places stored.',
      },
      {
        lead: 'If something goes wrong',
        text: 'Tap SOS. It shows your position, what to say, and the numbers of the coast guard (106) and the emergency services (911).',
      },
    ],
  },
  glossary: {
    title: 'River words',
    summary: 'A short glossary of what you will hear.',
    points: [
      { lead: 'Amarra', text: 'A mooring.' },
      { lead: 'Arroyo', text: 'A narrow stream between islands.' },
      { lead: 'Bajante', text: 'Low water, brought by a west or north-west wind.' },
      { lead: 'Carnet', text: 'A boating licence: conductor náutico or timonel.' },
      { lead: 'Colectiva', text: 'The public launch, which stops at docks along its route.' },
      { lead: 'Gomón', text: 'An inflatable boat. With a rigid hull it is a semirrígido.' },
      { lead: 'Guardería', text: 'Dry storage for boats, each on its own rack (cama).' },
      { lead: 'Matrícula', text: "A boat's registration." },
      { lead: 'Parador, recreo', text: 'A riverside place to eat and spend the day.' },
      { lead: 'Prefectura', text: 'The coast guard. It answers on 106.' },
      { lead: 'Sudestada', text: 'A south-east wind, which raises the river.' },
    ],
  },
  river_level: {
    title: 'Sudestada and bajante',
    summary: 'What the wind does to the river.',
    points: [
      {
        lead: 'Sudestada: the river rises',
        text: 'A south-east wind pushes water into the Delta. It can cover docks and paths within hours.',
      },
      {
        lead: 'When water is coming',
        text: 'Slacken your mooring lines, lift what could float or get wet, and keep away from wiring that the water has reached.',
      },
      {
        lead: 'Bajante: the river falls',
        text: 'A west or north-west wind drives the water out. Moorings dry out, and logs and banks come up.',
      },
      {
        lead: 'When water is short',
        text: 'Tilt the engine, move the boat to deep water in time and avoid small streams. Uncovered steps are slippery.',
      },
      {
        lead: 'If you need help',
        text: 'The coast guard answers on 106 and civil defence on 103. Give your river and your dock.',
      },
    ],
  },
  being_seen: {
    title: 'Being seen',
    summary: 'In a kayak, canoe or small boat.',
    points: [
      {
        lead: 'Bright colours',
        text: 'From a motorboat, a low craft is lost among waves and glare. Wear a brightly coloured life jacket.',
      },
      {
        lead: 'Near the bank',
        text: 'Leave the middle of the river free. At bends and stream mouths, act as if nobody has seen you.',
      },
      { lead: 'Cross the short way', text: 'Look both ways and go straight across. In a group, cross together.' },
      { lead: 'Light and sound', text: 'Keep a whistle and a white light at hand, in case of dusk or fog.' },
      { lead: 'Wakes', text: 'Meet a wake bow first, and stay clear of docks and sea walls, where it bounces back.' },
    ],
  },
};
