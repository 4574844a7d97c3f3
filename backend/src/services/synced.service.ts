import { createHash } from 'node:crypto';
import { acceptEdit, type SyncedKind } from '@delta/shared/rules/sync';
import type { Page, PageQuery } from '@delta/shared/schemas/query';
import type { Deletion, EditStamp } from '@delta/shared/schemas/synced';
import { isDuplicateKey, rawCollection, type RecordModel } from '../models/defineModel';
import type { SyncedRecord } from '../models/synced.model';
import { notFound } from './ApiError';
import { assertRoomFor } from './limits';
import { mapPage, pageOfRecords } from './pageOfRecords';

export type Version<Content> = Content & Omit<Deletion, 'deleted'> & { ownerId: string; createdAt: string };

export interface Edit<Content> extends Partial<EditStamp> {
  ownerId: string;
  id: string;
  /** Null deletes the record. */
  content: Content | null;
  /** Runs just before an edit that wins is stored, and may refuse it. */
  beforeSave?: (replaced: Content | null) => Promise<void>;
}

/** Trips or boats: records with ids made on the device, written whole, where the later edit wins. */
export class SyncedCollection<Content extends object> {
  // Queries never look inside the content, and Mongoose cannot type them over a generic one.
  private readonly model: RecordModel<SyncedRecord<object>>;

  constructor(
    private readonly kind: SyncedKind,
    model: RecordModel<SyncedRecord<Content>>,
  ) {
    this.model = model as never;
  }

  async page(ownerId: string, query: PageQuery): Promise<Page<Version<Content>>> {
    const records = await pageOfRecords(this.model, { ownerId, deleted: false }, query);
    return mapPage(records, (record) => toVersion(record) as Version<Content>);
  }

  /** Returns the winning version, which may be an earlier arrival. */
  async write(edit: Edit<Content>): Promise<Version<Content> | Deletion> {
    const { id, ownerId, content, editedAt = new Date().toISOString() } = edit;
    const editId =
      edit.editId ??
      createHash('sha256')
        .update(JSON.stringify([editedAt, content]))
        .digest('base64url');
    // Each round either stores the edit or finds that another one got in first and judges it again.
    for (;;) {
      const { current, held } = await this.lookUp(id, ownerId);
      if (current && current.ownerId !== ownerId) throw notFound();
      const history = acceptEdit(this.kind, current, { editedAt, editId, deleted: !content }, Date.now());
      if (!history) return toVersion(current as SyncedRecord<Content>);
      if (content && !current?.content) assertRoomFor(this.kind, held);
      await edit.beforeSave?.(current?.content ?? null);
      const record = {
        _id: id,
        ownerId,
        createdAt: current?.createdAt ?? new Date().toISOString(),
        ...history,
        content,
      };
      if (await this.replace(current, record)) return toVersion(record);
    }
  }

  /** The stored version and the number of records that its writer holds, in one round trip. */
  private async lookUp(id: string, ownerId: string): Promise<{ current: SyncedRecord<Content> | null; held: number }> {
    const collection = rawCollection(this.model);
    const counting = [{ $match: { ownerId, deleted: false } }, { $count: 'held' }];
    const rows = await collection
      .aggregate([{ $match: { _id: id } }, { $unionWith: { coll: collection.collectionName, pipeline: counting } }])
      .toArray();
    return {
      current: (rows.find((row) => row._id === id) as SyncedRecord<Content> | undefined) ?? null,
      held: rows.find((row) => 'held' in row)?.held ?? 0,
    };
  }

  private async replace(current: SyncedRecord<Content> | null, record: SyncedRecord<Content>): Promise<boolean> {
    try {
      const unchanged = { _id: record._id, editId: current?.editId ?? '' };
      await rawCollection(this.model).replaceOne(unchanged, record, { upsert: true });
      return true;
    } catch (error) {
      if (isDuplicateKey(error)) return false;
      throw error;
    }
  }
}

function toVersion<Content>(record: SyncedRecord<Content>): Version<Content> | Deletion {
  const { _id: id, ownerId, createdAt, editedAt, editId, content } = record;
  return content ? { id, ...content, ownerId, createdAt, editedAt, editId } : { id, deleted: true, editedAt, editId };
}
