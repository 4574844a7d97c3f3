import { decodeCursor, toPage } from '@delta/shared/catalog/paging';
import type { Page, PageQuery } from '@delta/shared/schemas/query';
import type { QueryFilter } from 'mongoose';
import type { RecordModel } from '../models/defineModel';

/** One page of a collection in falling id order, which for ids made here is newest first. */
export async function pageOfRecords<Fields extends { _id: string }>(
  model: RecordModel<Fields>,
  filter: NoInfer<QueryFilter<Fields>>,
  query: PageQuery,
): Promise<Page<Fields>> {
  const [lastId] = decodeCursor(query.cursor) ?? [];
  const records = await model
    .find({ ...filter, ...(lastId !== undefined && { _id: { $lt: String(lastId) } }) })
    .sort({ _id: -1 })
    .limit(query.limit + 1)
    .lean<Fields[]>();
  return toPage(
    records.map((item) => ({ item, key: [item._id] })),
    query,
  );
}

export function mapPage<From, To>(page: Page<From>, map: (item: From) => To): Page<To> {
  return { ...page, items: page.items.map(map) };
}
