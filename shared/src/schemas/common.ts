import * as z from 'zod';

export const CURRENCIES = ['ARS', 'USD'] as const;
export const currencySchema = z.enum(CURRENCIES);
export type Currency = z.infer<typeof currencySchema>;

const LANGUAGES = ['es', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const BOAT_TYPES = [
  'lancha',
  'tracker',
  'crucero',
  'velero',
  'semirrigido',
  'gomon',
  'bote',
  'kayak',
  'moto_de_agua',
] as const;
export type KnownBoatType = (typeof BOAT_TYPES)[number];

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const idParams = z.object({ id: z.string() });
export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time');
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const photoUrlSchema = z.string().regex(/^\/api\/photos\/[\w-]{1,64}$/, 'unknown_photo');

/** The response of a route that answers 204. */
export const noContent = z.void();

export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
