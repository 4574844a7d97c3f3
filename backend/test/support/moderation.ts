import { ownerlessBusinessInputSchema } from '@delta/shared/schemas/business';
import { businessInput } from '../../../shared/test/factories';
import { inTransaction } from '../../src/database/transaction';
import { insertBusinesses } from '../../src/services/businessStore.service';

/** A business as an import leaves it. */
export async function ownerlessBusiness(fields = {}) {
  const input = ownerlessBusinessInputSchema.parse(businessInput());
  const [record] = await inTransaction((tx) =>
    insertBusinesses(tx, [{ ...input, ownerId: null, status: 'approved', source: 'OpenStreetMap', ...fields }]),
  );
  return record;
}

export const report = (reporter, targetType, targetId, reason = 'scam', headers?) =>
  reporter.send('POST', '/reports', { targetType, targetId, reason }, headers);

export const decide = (moderator, targetType, id, action, reason?) =>
  moderator.send('POST', `/moderation/${targetType}/${id}`, { action, reason });

/** Every item of a paged route. */
export async function allPages(client, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}${path.includes('?') ? '&' : '?'}limit=3&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export const queued = async (moderator, targetId) =>
  (await allPages(moderator, '/moderation/queue')).find((item) => item.targetId === targetId);
