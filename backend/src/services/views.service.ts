import { BusinessModel } from '../models/business.model';

let uncounted = new Map<string, number>();

/** Only notes the view; a job stores it, so that reading stays free of writes. */
export function noteView(businessId: string): void {
  uncounted.set(businessId, (uncounted.get(businessId) ?? 0) + 1);
}

/** Views raise no revision, so phones download nothing for them. */
export async function storeViews(): Promise<void> {
  if (!uncounted.size) return;
  const increments = [...uncounted].map(([_id, views]) => ({
    updateOne: { filter: { _id }, update: { $inc: { views } } },
  }));
  uncounted = new Map();
  await BusinessModel.bulkWrite(increments, { ordered: false });
}
