let serial = 0;
const CREATED = '2027-01-01T12:00:00.000Z';

export const TIGRE = { lat: -34.42, lng: -58.58 };

export const businessInput = (fields = {}) => ({
  category: 'electrician',
  name: `Taller ${++serial}`,
  zone: 'Tigre',
  ...TIGRE,
  phone: '1100000100',
  ...fields,
});

export const listingInput = (fields = {}) => ({
  kind: 'boat',
  title: `Lancha ${++serial}`,
  price: 15000,
  currency: 'USD',
  condition: 'used',
  phone: '1100000101',
  ...fields,
});

export const tripInput = (fields = {}) => ({
  name: `Salida ${++serial}`,
  date: '2027-01-16',
  fuelPricePerLitre: 1500,
  currency: 'ARS',
  stages: [
    { label: 'Inicio', ...TIGRE },
    { label: 'Destino', lat: -34.330068, lng: -58.58 },
  ],
  ...fields,
});

export const boatInput = (fields = {}) => ({
  name: 'La Garza',
  boatType: 'lancha',
  fuelLph: 20,
  cruiseKnots: 20,
  ...fields,
});

/** An approved business as the catalogue holds it. */
export const aBusiness = (fields = {}) => ({
  ...businessInput(),
  id: `business-${serial}`,
  description: '',
  address: null,
  messageNumber: null,
  email: null,
  hours: {},
  photoUrls: [],
  amenities: {},
  specialities: [],
  comesToBoat: false,
  fleet: [],
  status: 'approved',
  ratingAvg: 0,
  ratingCount: 0,
  starCounts: [0, 0, 0, 0, 0],
  views: 0,
  hasOwner: true,
  source: null,
  createdAt: CREATED,
  updatedAt: CREATED,
  ...fields,
});

/** An active listing as buyers see it. */
export const aListing = (fields = {}) => ({
  ...listingInput(),
  id: `listing-${serial}`,
  sellerId: 'seller',
  sellerName: 'Vendedora',
  sellerType: 'private',
  businessId: null,
  description: '',
  zone: null,
  boatType: null,
  lengthM: null,
  year: null,
  engine: null,
  engineHours: null,
  messageNumber: null,
  email: null,
  photoUrls: [],
  status: 'active',
  priceCut: null,
  confirmedAt: CREATED,
  createdAt: CREATED,
  ...fields,
});

export const aUser = (fields = {}) => ({
  id: `user-${++serial}`,
  email: `user${serial}@example.com`,
  displayName: 'Ana Prueba',
  role: 'boater',
  language: 'es',
  audience: null,
  dock: null,
  createdAt: CREATED,
  deletionRequestedAt: null,
  ...fields,
});
