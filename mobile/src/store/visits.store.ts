import { categorySchema } from '@delta/shared/schemas/business';
import * as z from 'zod';
import { storedValue } from './storedValue';

const MAX_VISITS = 8;

/** Just enough to draw its tile with no signal. */
const visitSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('business'), id: z.string(), title: z.string(), category: categorySchema }),
  z.object({ type: z.literal('listing'), id: z.string(), title: z.string() }),
]);
export type Visit = z.infer<typeof visitSchema>;

/** The businesses and listings last opened, latest first. */
export const visits = storedValue<Visit[]>({
  name: 'visits',
  scope: 'account',
  schema: z.array(visitSchema),
  initial: [],
});

export function rememberVisit(visit: Visit): void {
  void visits.update((earlier) => [visit, ...earlier.filter(({ id }) => id !== visit.id)].slice(0, MAX_VISITS));
}

export function forgetVisit(visitedId: string): void {
  void visits.update((earlier) => earlier.filter(({ id }) => id !== visitedId));
}
