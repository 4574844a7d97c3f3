/** Templates. OPERATOR_NAME fills `{{operator}}`; whoever runs the service answers for the rest and should review it. */
const es = {
  unnamedOperator: 'quien administra este servidor',
  terms: {
    title: 'Términos de uso',
    clauses: [
      {
        title: 'El servicio',
        text: 'Delta Náutico es un directorio, un mercado y un planificador de salidas a cargo de {{operator}}. Al crear una cuenta aceptás estos términos. Tenés que ser mayor de 18 años y cuidar tu contraseña.',
      },
      {
        title: 'No sirve para navegar',
        text: 'El mapa, las distancias, el combustible y los costos son aproximados. No reemplazan las cartas náuticas, las indicaciones de Prefectura ni tu criterio. La app no pide auxilio por vos: en una emergencia llamá al 106 o usá el canal 16 de VHF.',
      },
      {
        title: 'Lo que publicás',
        text: 'Sigue siendo tuyo, respondés por eso y nos permitís mostrarlo mientras esté publicado. Las reseñas tienen que contar una experiencia propia, y los avisos, ofrecer algo que podés vender.',
      },
      {
        title: 'Lo que no se tolera',
        text: 'Amenazas, acoso, discriminación, contenido sexual, estafas, reseñas falsas, datos de otras personas y cualquier cosa ilegal. Podés denunciar un contenido y bloquear a su autor. Quienes moderan pueden ocultarlo o rechazarlo.',
      },
      {
        title: 'Tratos entre usuarios',
        text: 'La app no cobra, no interviene en compras, alquileres ni trabajos, y no los garantiza. Revisá la embarcación y sus papeles antes de pagar.',
      },
      {
        title: 'Baja y ley aplicable',
        text: 'Podés eliminar tu cuenta cuando quieras desde tu Perfil. Estos términos se rigen por la ley argentina y no limitan tus derechos como consumidor.',
      },
    ],
  },
  privacy: {
    title: 'Privacidad',
    clauses: [
      { title: 'Responsable', text: 'Tus datos están a cargo de {{operator}}.' },
      {
        title: 'Qué guardamos',
        text: 'Sin cuenta no guardamos nada tuyo en el servidor. Con cuenta: tu correo, tu nombre, una huella de tu contraseña, cuándo aceptaste los términos, tus preferencias y tu muelle, y lo que cargues: avisos, reseñas, negocios, fotos, salidas, barcos, documentos, favoritos, denuncias y bloqueos. Lo usamos solo para darte el servicio.',
      },
      {
        title: 'Quién lo ve',
        text: 'Tu nombre, tus reseñas, tus avisos y tus negocios son públicos, con los contactos que pongas en ellos. A las fotos les quitamos la ubicación. Tu correo de ingreso, tus salidas, tus barcos y tus documentos no se muestran a otros usuarios ni a quienes moderan.',
      },
      {
        title: 'Tu ubicación',
        text: 'Si das permiso, se usa en tu equipo para ordenar por distancia y mostrar tu posición. El servidor puede recibirla para ordenar una lista, pero solo la guarda si la usás como parada, muelle o ubicación de un negocio.',
      },
      {
        title: 'Terceros',
        text: 'No vendemos datos ni usamos publicidad o rastreadores. Si el mapa tiene un fondo de otro proveedor, ese proveedor ve tu dirección de red y la zona que mirás. Los correos que te mandamos pasan por un proveedor de correo.',
      },
      {
        title: 'Tus derechos',
        text: 'Desde tu Perfil podés descargar tus datos, corregirlos y eliminar tu cuenta. Los guardamos hasta que la elimines; las copias de seguridad anteriores los conservan hasta que se descartan. Después solo queda una huella del número de la cuenta, para que tus otros equipos borren su copia. También podés reclamar ante la Agencia de Acceso a la Información Pública (Ley 25.326).',
      },
    ],
  },
  credits: {
    title: 'Créditos de los datos',
    tiles: 'Fondo del mapa: {{credit}}',
    clauses: [
      {
        title: 'Ríos y arroyos',
        text: '© colaboradores de OpenStreetMap, con licencia ODbL 1.0 (openstreetmap.org/copyright). Las líneas están simplificadas y fueron transcriptas por un modelo: orientan, pero no sirven para navegar.',
      },
      {
        title: 'Costa del Río de la Plata',
        text: 'GSHHG 2.3.7, de Wessel y Smith, con licencia LGPL 3.0 o posterior.',
      },
      {
        title: 'Lugares',
        text: '© colaboradores de OpenStreetMap (ODbL 1.0), con una posición de Wikipedia y otra de argentina.gob.ar.',
      },
    ],
  },
};

const en: typeof es = {
  unnamedOperator: 'whoever runs this server',
  terms: {
    title: 'Terms of use',
    clauses: [
      {
        title: 'The service',
        text: 'Delta Náutico is a directory, a market and a trip planner provided by {{operator}}. By creating an account you accept these terms. You must be 18 or older and keep your password safe.',
      },
      {
        title: 'Not for navigation',
        text: "The map, distances, fuel and costs are estimates. They do not replace charts, the coast guard's notices or your own judgement. The app does not call for help for you: in an emergency call 106 or use VHF channel 16.",
      },
      {
        title: 'What you post',
        text: 'It stays yours, you answer for it, and you let us show it while it is posted. A review must tell of your own experience, and a listing must offer something that you may sell.',
      },
      {
        title: 'What is not tolerated',
        text: "Threats, harassment, discrimination, sexual content, scams, fake reviews, other people's data and anything illegal. You can report content and block its author. Moderators may hide or reject it.",
      },
      {
        title: 'Deals between users',
        text: 'The app takes no payment, has no part in sales, rentals or jobs, and does not guarantee them. Check a boat and its papers before you pay.',
      },
      {
        title: 'Leaving, and the law',
        text: 'You can delete your account at any time from your Profile. Argentine law governs these terms, which do not limit your rights as a consumer.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    clauses: [
      { title: 'Who is responsible', text: 'Your data is held by {{operator}}.' },
      {
        title: 'What we keep',
        text: 'Without an account the server keeps nothing of yours. With one: your e-mail address, your name, a hash of your password, when you accepted the terms, your preferences and dock, and what you add: listings, reviews, businesses, photos, trips, boats, documents, favourites, reports and blocks. We use it only to provide the service.',
      },
      {
        title: 'Who sees it',
        text: 'Your name, reviews, listings and businesses are public, with the contacts that you put on them. Photos are stripped of their location. Your sign-in address, trips, boats and documents are shown neither to other users nor to moderators.',
      },
      {
        title: 'Your location',
        text: "With your permission it is used on your device to sort by distance and show your position. The server may receive it to sort a list, but keeps it only when you save it as a stop, a dock or a business's location.",
      },
      {
        title: 'Third parties',
        text: "We sell no data and use no advertising or trackers. If the map has another provider's background, that provider sees your network address and the area that you look at. Mail that we send you passes through a mail provider.",
      },
      {
        title: 'Your rights',
        text: "From your Profile you can download your data, correct it and delete your account. We keep it until you do; earlier backups hold it until they are discarded. After that only a hash of the account's number remains, so that your other devices erase their copies. You may also complain to Argentina's Agencia de Acceso a la Información Pública (Law 25.326).",
      },
    ],
  },
  credits: {
    title: 'Data credits',
    tiles: 'Map background: {{credit}}',
    clauses: [
      {
        title: 'Rivers and streams',
        text: '© OpenStreetMap contributors, under ODbL 1.0 (openstreetmap.org/copyright). The lines are thinned and model-transcribed: they are for orientation, not navigation.',
      },
      { title: 'Shore of the Río de la Plata', text: 'GSHHG 2.3.7, by Wessel and Smith, under LGPL 3.0 or later.' },
      {
        title: 'Places',
        text: '© OpenStreetMap contributors (ODbL 1.0), with one position each from Wikipedia and argentina.gob.ar.',
      },
    ],
  },
};

export const legal = { es, en };
