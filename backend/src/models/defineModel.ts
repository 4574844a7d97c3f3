import mongoose, { mongo, Schema, type IndexDefinition, type IndexOptions, type Model } from 'mongoose';

/** A record as MongoDB holds it. */
export type Stored<Item extends { id: string }> = Omit<Item, 'id'> & { _id: string };

/** Names its record type in a way that inference can follow, which Mongoose's own `Model` does not. */
export type RecordModel<Fields> = Model<Fields> & { readonly recordType?: Fields };

export type IndexSpec = [IndexDefinition, IndexOptions?];

/** Lets a repeated `Idempotency-Key` find the record that its first request made. */
export const REQUEST_KEY_INDEX: IndexSpec = [{ requestKey: 1 }, { unique: true, sparse: true }];

/** Fields are declared once, in the zod schemas that check every input, so a model adds only its indexes. */
export function defineModel<Fields extends { _id: string }>(
  collection: string,
  ...indexes: IndexSpec[]
): RecordModel<Fields> {
  const schema = new Schema(
    { _id: String },
    { collection, strict: false, minimize: false, versionKey: false, id: false, autoCreate: false, autoIndex: false },
  );
  for (const [fields, options] of indexes) schema.index(fields, options);
  return mongoose.model(collection, schema) as unknown as RecordModel<Fields>;
}

/** The driver's own collection, for the commonest writes: Mongoose's casting would cost them a third more. */
export function rawCollection<Fields extends { _id: string }>(model: RecordModel<Fields>): mongo.Collection<Fields> {
  return (model.db.db as mongo.Db).collection<Fields>(model.collection.name);
}

/** Ids sort by creation time. */
export function newId(): string {
  return new mongo.ObjectId().toHexString();
}

export function withId<Fields extends { _id: string }>({
  _id,
  ...fields
}: Fields): Omit<Fields, '_id'> & { id: string } {
  return { id: _id, ...fields };
}

export function isDuplicateKey(error: unknown): boolean {
  return error instanceof mongo.MongoServerError && error.code === 11000;
}
