/** A backup is one gzip stream of BSON entries: a header, the records, and a trailer that counts them. */
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { mongo } from 'mongoose';
import * as z from 'zod';
import { OperatorError } from '../config/OperatorError';

export const ARCHIVE_KIND = 'delta-nautico backup';

/** MongoDB's largest record, with room for the entry around it. */
const MAX_ENTRY_BYTES = 17 * 2 ** 20;
const LENGTH_BYTES = 4;

const headerSchema = z.object({ kind: z.literal(ARCHIVE_KIND), formatVersion: z.number(), takenAt: z.string() });
const recordSchema = z.object({
  collection: z.string().regex(/^(?!system\.)[\w.]+$/),
  record: z.custom<mongo.Document>((value) => typeof value === 'object' && value !== null),
});
const trailerSchema = z.object({ records: z.number() });

export type ArchiveHeader = z.infer<typeof headerSchema>;
export type ArchivedRecord = z.infer<typeof recordSchema>;

export async function* encodeArchive(
  header: ArchiveHeader,
  records: AsyncIterable<ArchivedRecord>,
): AsyncGenerator<Uint8Array> {
  yield mongo.BSON.serialize(header);
  let count = 0;
  for await (const record of records) {
    count++;
    yield mongo.BSON.serialize(record);
  }
  yield mongo.BSON.serialize({ records: count });
}

/** Undefined for a file that does not start as a backup does. */
export async function readHeader(file: string): Promise<ArchiveHeader | undefined> {
  try {
    for await (const entry of entriesOf(file)) return headerSchema.parse(entry);
  } catch (error) {
    if (isFileError(error)) throw error;
  }
  return undefined;
}

/** Throws, at the latest after the last record, if the file is not whole. */
export async function* readRecords(file: string): AsyncGenerator<ArchivedRecord> {
  const damaged = new OperatorError(`${file} is cut off or damaged.`);
  let count = 0;
  let promised: number | undefined;
  try {
    const entries = entriesOf(file);
    await entries.next();
    for await (const entry of entries) {
      if (promised !== undefined) throw damaged;
      if ('records' in entry) promised = trailerSchema.parse(entry).records;
      else {
        count++;
        yield recordSchema.parse(entry);
      }
    }
  } catch (error) {
    throw isFileError(error) ? error : damaged;
  }
  if (promised !== count) throw damaged;
}

export function isFileError(error: unknown): error is NodeJS.ErrnoException {
  return error instanceof Error && 'syscall' in error;
}

async function* entriesOf(file: string): AsyncGenerator<mongo.Document> {
  // The pipeline hands a failure of either stream to the loop below.
  const bytes = pipeline(createReadStream(file), createGunzip({ chunkSize: 2 ** 18 }), () => {});
  let unread = Buffer.alloc(0);
  for await (const chunk of bytes) {
    unread = Buffer.concat([unread, chunk]);
    while (unread.length >= LENGTH_BYTES) {
      const length = unread.readUInt32LE();
      if (length > MAX_ENTRY_BYTES) throw new RangeError('An entry is too long.');
      if (length > unread.length) break;
      yield mongo.BSON.deserialize(unread.subarray(0, length));
      unread = unread.subarray(length);
    }
  }
  if (unread.length) throw new RangeError('The last entry is not whole.');
}
