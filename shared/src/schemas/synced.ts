import * as z from 'zod';
import { idSchema, instantSchema } from './common';

export const syncedIdParams = z.object({ id: z.guid() });

export const stampFields = { editedAt: instantSchema, editId: idSchema };

/** The stamp that a write carries. Without an `editId`, the server derives one from the edit itself. */
export const editStampSchema = z.object({
  editedAt: instantSchema.transform((instant) => new Date(instant).toISOString()),
  editId: idSchema.optional(),
});
export type EditStamp = z.output<typeof editStampSchema>;

/** The winning version when that is a deletion. */
export const deletionSchema = z.object({ id: idSchema, deleted: z.literal(true), ...stampFields });
export type Deletion = z.infer<typeof deletionSchema>;
