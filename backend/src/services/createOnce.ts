import { isDuplicateKey, type RecordModel } from '../models/defineModel';

/** Runs `create`, unless an earlier request with the same key already did; then that request's record is returned. */
export async function createOnce<Fields extends { requestKey?: string }>(
  model: RecordModel<Fields>,
  requestKey: string | undefined,
  create: () => Promise<Fields>,
): Promise<Fields> {
  if (!requestKey) return create();
  const findEarlier = (): Promise<Fields | null> => model.collection.findOne<Fields>({ requestKey });
  try {
    return (await findEarlier()) ?? (await create());
  } catch (error) {
    const earlier = isDuplicateKey(error) && (await findEarlier());
    if (earlier) return earlier;
    throw error;
  }
}
