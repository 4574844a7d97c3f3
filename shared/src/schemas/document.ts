import * as z from 'zod';
import { daySchema, idSchema, instantSchema } from './common';
import { optionalField, patchOf } from './fields';

export const DOCUMENT_KINDS = ['licence', 'navigation_authorization', 'other'] as const;

export const DOCUMENT_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const documentDetailsSchema = z.object({ kind: z.enum(DOCUMENT_KINDS), expiresOn: optionalField(daySchema) });
export type DocumentDetails = z.output<typeof documentDetailsSchema>;

/** A device may name the document itself, so that it knows it as its own even if the reply is lost. */
export const documentInputSchema = documentDetailsSchema.extend({ id: z.guid().optional() });
export type DocumentInput = z.output<typeof documentInputSchema>;

export const documentChangesSchema = patchOf(documentDetailsSchema.shape);

export const boatDocumentSchema = z.object({
  id: idSchema,
  boatId: idSchema,
  kind: z.enum(DOCUMENT_KINDS),
  fileUrl: z.string(),
  mimeType: z.enum(DOCUMENT_TYPES),
  expiresOn: daySchema.nullable(),
  uploadedAt: instantSchema,
});
export type BoatDocument = z.infer<typeof boatDocumentSchema>;
