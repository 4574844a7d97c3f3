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
