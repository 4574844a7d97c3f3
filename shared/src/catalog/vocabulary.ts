/** What people call things, in both languages. The local words are model-labelled. */
import type { Category } from '../rules/sections';
import type { KnownBoatType } from '../schemas/common';
import type { Listing } from '../schemas/listing';

export const CATEGORY_WORDS: Record<Category, { names: readonly string[]; related: string }> = {
  electrician: { names: ['electricista', 'electrician'], related: 'electricidad eléctrico electrical' },
  tarpaulin: { names: ['lonería', 'tarpaulin'], related: 'lonero lonas toldos capota canvas makers' },
  carpentry: { names: ['carpintería', 'carpentry', 'carpenter'], related: 'carpintero de ribera' },
  mechanic: { names: ['mecánica', 'mecánico', 'mechanic'], related: 'motores fuera de borda service engine outboard' },
  upholstery: { names: ['tapicería', 'upholstery', 'upholsterer'], related: 'tapicero tapizados' },
  other_service: { names: ['otro servicio', 'other service'], related: 'otros técnico technician' },
  restaurant: { names: ['restaurante', 'restaurant'], related: 'parrilla comer comida almuerzo food eat lunch' },
  beach_bar: { names: ['parador', 'beach bar'], related: 'recreo playa' },
  marina: { names: ['marina'], related: 'guardería amarra cama club náutico muelle mooring dock' },
  poi: { names: ['punto de interés', 'point of interest'], related: 'paseo visitar sights' },
  broker: { names: ['broker'], related: 'compraventa' },
  dealer: { names: ['comercio', 'dealer'], related: 'tienda shop' },
  rental: { names: ['alquiler', 'rental'], related: 'alquilar chárter hire' },
};

export const COMES_TO_BOAT_WORDS = 'va a tu barco a domicilio comes to your boat';

export const LISTING_KIND_WORDS: Record<Listing['kind'], string> = {
  boat: 'embarcación barco boat',
  part: 'repuesto spare part',
  accessory: 'accesorio accessory accessories',
};

const BOAT_TYPE_WORDS = new Map<string, string>(
  Object.entries({
    lancha: 'lancha motorboat',
    tracker: 'tracker',
    crucero: 'crucero cruiser',
    velero: 'velero sailboat',
    semirrigido: 'semirrígido rib',
    gomon: 'gomón inflatable',
    bote: 'bote rowing',
    kayak: 'kayak',
    moto_de_agua: 'moto de agua jet ski',
  } satisfies Record<KnownBoatType, string>),
);

/** Boat types are free text; the usual ones are stored as keys. */
export const boatTypeWords = (type: string): string => BOAT_TYPE_WORDS.get(type) ?? type;
