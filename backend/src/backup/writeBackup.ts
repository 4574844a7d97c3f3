import { createWriteStream, existsSync, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import mongoose, { mongo } from 'mongoose';
import { OperatorError } from '../config/OperatorError';
import { database } from '../database/connection';
import { FileModel } from '../models/file.model';
import { MetaModel } from '../models/meta.model';
import { ARCHIVE_KIND, encodeArchive, readHeader, type ArchivedRecord, type ArchiveHeader } from './archive';
import { CHUNKS, collectionNames, SHORT_LIVED } from './collections';

/** Writes the database as it was at one instant, and returns how many records each collection had. */
export async function writeBackup(file: string): Promise<Map<string, number>> {
  if (existsSync(file) && statSync(file).size > 0 && !(await readHeader(file))) {
    throw new OperatorError(`${file} exists and is not a backup; choose another name.`);
  }
  // A database that has just started has no snapshot to give until a write commits, which this kind of read waits for.
  await MetaModel.exists({ _id: 'database' }).read('primary').readConcern('linearizable');
  const session = mongoose.connection.getClient().startSession({ snapshot: true });
  const counts = new Map<string, number>();
  try {
    const meta = await MetaModel.findById('database').session(session).lean();
    if (!meta || meta.restoreUnfinished)
      throw new OperatorError('There is no whole database to back up; check DATA_DIR or MONGO_URI.');
    const header: ArchiveHeader = {
      kind: ARCHIVE_KIND,
      formatVersion: meta.formatVersion,
      takenAt: new Date().toISOString(),
    };
    await writeWhole(file, encodeArchive(header, recordsAt(session, counts)));
  } catch (error) {
    if (!(error instanceof mongo.MongoServerError && error.codeName?.startsWith('Snapshot'))) throw error;
    throw new OperatorError('The database changed too much while it was being copied; run the backup again.');
  } finally {
    await session.endSession();
  }
  return counts;
}

async function* recordsAt(session: mongo.ClientSession, counts: Map<string, number>): AsyncGenerator<ArchivedRecord> {
  const fileLengths = new Map<unknown, number>();
  for (const collection of await collectionNames()) {
    if (collection === CHUNKS || SHORT_LIVED.includes(collection)) continue;
    for await (const record of database().collection(collection).find({}, { session })) {
      if (collection === FileModel.collection.name) fileLengths.set(record._id, record.length);
      counts.set(collection, (counts.get(collection) ?? 0) + 1);
      yield { collection, record };
    }
  }
  for (const [id, length] of fileLengths) {
    for (const record of await chunksOf(id, length, session)) yield { collection: CHUNKS, record };
  }
}

/**
 * MongoDB keeps a snapshot for five minutes, and copying every photo can take longer. A file's bytes never change,
 * so the snapshot is needed only for one that was deleted since.
 */
async function chunksOf(fileId: unknown, length: number, session: mongo.ClientSession): Promise<mongo.Document[]> {
  const chunks = database().collection<{ files_id: unknown; data: mongo.Binary }>(CHUNKS);
  const ofFile: mongo.Document = { files_id: fileId };
  const current = await chunks.find(ofFile).toArray();
  const isWhole = current.reduce((sum, { data }) => sum + data.length(), 0) === length;
  return isWhole ? current : chunks.find(ofFile, { session }).toArray();
}

/** An earlier backup of the same name is replaced only by a finished one. Only the owner may read it. */
async function writeWhole(file: string, bytes: AsyncIterable<Uint8Array>): Promise<void> {
  const draft = `${file}.${process.pid}.partial`;
  try {
    await pipeline(
      Readable.from(bytes),
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}
