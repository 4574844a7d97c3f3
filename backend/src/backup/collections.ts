import { database } from '../database/connection';
import { AttemptModel } from '../models/attempt.model';
import { FILE_BUCKET } from '../models/file.model';
import { ResetCodeModel } from '../models/resetCode.model';
import { SessionModel } from '../models/session.model';

export const CHUNKS = `${FILE_BUCKET}.chunks`;

/** Never backed up: a restore must not revive a session or a code that had ended. */
export const SHORT_LIVED = [SessionModel, ResetCodeModel, AttemptModel].map((model) => model.collection.name);

/** Asks the database, so that a collection added later can't be forgotten. */
export async function collectionNames(): Promise<string[]> {
  const collections = await database().listCollections({ type: 'collection' }, { nameOnly: true }).toArray();
  return collections.map(({ name }) => name).filter((name) => !name.startsWith('system.'));
}

export function describeCounts(counts: ReadonlyMap<string, number>): string {
  const of = (name: string): number => counts.get(name) ?? 0;
  return `accounts ${of('users')}, businesses ${of('businesses')}, listings ${of('listings')}, files ${of(`${FILE_BUCKET}.files`)}`;
}
