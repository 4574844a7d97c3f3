/** The headers and categories that spreadsheets use, in both languages. */
import type { Category } from '@delta/shared/rules/sections';
import { foldText } from '@delta/shared/rules/text';

const HEADERS = {
  name: 'name, business, business name, nombre, negocio, comercio, nombre del negocio, nombre comercial, razon social',
  category: 'category, type, trade, categoria, rubro, tipo, oficio',
  description: 'description, descripcion, detalle',
  zone: 'zone, area, zona, localidad, barrio',
  address: 'address, direccion, domicilio',
  lat: 'lat, latitude, latitud',
  lng: 'lng, lon, long, longitude, longitud',
  position: 'coordinates, position, location, gps, coordenadas, posicion, ubicacion',
  phone: 'phone, telephone, phone number, tel, telefono, telefonos',
  messageNumber: 'whatsapp, message number, mobile, celular, cel, movil',
  email: 'email, mail, correo, correo electronico',
  hours: 'hours, opening hours, horario, horarios, horario de atencion',
  specialities: 'specialities, specialties, especialidad, especialidades',
  comesToBoat: 'comes to boat, comes to your boat, va al barco, va a tu barco, a domicilio',
  visitor_dock: 'visitor dock, dock, muelle, muelle para visitas',
  fuel: 'fuel, combustible',
  toilets: 'toilets, banos',
  ramp: 'ramp, rampa, bajada',
  public_launch: 'public launch, colectiva, lancha colectiva',
  road_access: 'road access, por tierra, acceso por tierra',
  cards: 'cards, tarjetas, acepta tarjetas',
};
export type Column = keyof typeof HEADERS;

const CATEGORY_NAMES: Record<Category, string> = {
  electrician: 'electrician, electricista, electricidad',
  tarpaulin: 'tarpaulin, canvas, loneria, lonero, lona, toldo',
  carpentry: 'carpentry, carpenter, carpinteria, carpintero, carpintero de ribera',
  mechanic: 'mechanic, mecanica, mecanico, motores',
  upholstery: 'upholstery, upholsterer, tapiceria, tapicero',
  other_service: 'other service, other, otro, otro servicio, otros servicios',
  restaurant: 'restaurant, restaurante, resto, parrilla',
  beach_bar: 'beach bar, bar, parador, paradores, recreo',
  marina: 'marina, guarderia, guarderia nautica, amarra, club nautico',
  poi: 'poi, point of interest, points of interest, punto de interes, puntos de interes',
  broker: 'broker',
  dealer: 'dealer, comercio, concesionaria, tienda',
  rental: 'rental, alquiler, alquileres, charter',
};

/** Ignores case, accents, spacing, punctuation and a note in brackets. */
const bare = (text: string): string => foldText(text).replace(/\(.*\)|[^a-z]/g, '');

function lookUpIn<Key extends string>(table: Record<Key, string>): (text: string) => Key | undefined {
  const entries = Object.entries<string>(table).flatMap(([key, names]) =>
    names.split(',').map((name) => [bare(name), key as Key] as const),
  );
  const keys = new Map(entries);
  return (text) => keys.get(bare(text)) ?? keys.get(bare(text).replace(/s$/, ''));
}

export const columnNamed = lookUpIn(HEADERS);
export const categoryNamed = lookUpIn(CATEGORY_NAMES);

export function yesOrNo(text: string | undefined): boolean | undefined {
  const answer = foldText(text ?? '');
  if (/^(si|s|yes|y|x|true|verdadero|1)$/.test(answer)) return true;
  return /^(no|n|false|falso|0)$/.test(answer) ? false : undefined;
}
