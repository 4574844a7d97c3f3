import { setTimeout as sleep } from 'node:timers/promises';
import type { mongo } from 'mongoose';
import { logger } from '../config/logger';
import { database } from '../database/connection';
import { BusinessModel, RemovalModel, type BusinessRecord, type RemovalRecord } from '../models/business.model';
import { ListingModel, type ListingRecord } from '../models/listing.model';
import { MetaModel } from '../models/meta.model';
import { SessionModel } from '../models/session.model';
import { closedAccountIds, UserModel, type UserRecord } from '../models/user.model';
import { publicData } from './PublicData';
import { sessionCache } from './sessionCache';

interface Change<Fields = unknown> {
  operationType: string;
  ns: { coll: string };
  documentKey: { _id: string };
  fullDocument?: Fields | null;
  updateDescription?: { updatedFields: Partial<Fields> };
}

const RELOAD_DELAY_MS = 300;
const SCAN = { batchSize: 2000 };

const forgetSession = (change: Change): void => {
  if (change.operationType !== 'insert') sessionCache.forget(change.documentKey._id);
};

const followers: Record<string, (change: Change<never>) => void> = {
  [BusinessModel.collection.name]: ({ fullDocument, updateDescription }: Change<BusinessRecord>) => {
    if (!fullDocument) return;
    publicData.applyBusiness(fullDocument);
    // The looked-up document may be newer than this change; only the change's own revision is in stream order.
    publicData.markComplete((updateDescription?.updatedFields ?? fullDocument).revision ?? 0);
  },
  [RemovalModel.collection.name]: ({ fullDocument }: Change<RemovalRecord>) => {
    if (!fullDocument) return;
    publicData.removeBusiness(fullDocument._id, fullDocument.revision);
    publicData.markComplete(fullDocument.revision);
  },
  [ListingModel.collection.name]: ({ fullDocument, documentKey }: Change<ListingRecord>) => {
    if (fullDocument) publicData.applyListing(fullDocument);
    else publicData.removeListing(documentKey._id);
  },
  [SessionModel.collection.name]: forgetSession,
  [UserModel.collection.name]: (change: Change<UserRecord>) => {
    forgetSession(change);
    if (change.fullDocument?.deletionRequestedAt) publicData.closeAccount(change.documentKey._id);
  },
};

/** Loads the read model and keeps it in step with every process's writes. Returns a function that stops it. */
export async function followDatabase(): Promise<() => Promise<void>> {
  let stream = await load();
  let stopped = false;

  const following = (async () => {
    while (!stopped) {
      try {
        if (stream.closed) stream = await load();
        if (stopped) break;
        for await (const change of stream) applyChange(change);
      } catch (err) {
        if (!stopped) logger.warn({ err }, 'The change stream broke; reloading the read model');
      }
      sessionCache.setTrusted(false);
      await stream.close().catch(() => {});
      if (!stopped) await sleep(RELOAD_DELAY_MS);
    }
    await stream.close();
  })();

  return async () => {
    stopped = true;
    await stream.close();
    await following;
  };
}

function applyChange(change: unknown): void {
  followers[(change as Change).ns.coll]?.(change as Change<never>);
}

/** Opens the stream before scanning, so that no write falls between the two. */
async function load(): Promise<mongo.ChangeStream> {
  const followed = [{ $match: { 'ns.coll': { $in: Object.keys(followers) } } }];
  const stream = database().watch(followed, { fullDocument: 'updateLookup', maxAwaitTimeMS: 250 });
  try {
    const first = await stream.tryNext();
    await scan();
    if (first) applyChange(first);
  } catch (error) {
    await stream.close();
    throw error;
  }
  sessionCache.setTrusted(true);
  return stream;
}

async function scan(): Promise<void> {
  const meta = await MetaModel.findById('database').lean().orFail();
  for (const id of await closedAccountIds()) publicData.closeAccount(id);
  const vanishedListings = new Set(publicData.knownListingIds());
  for await (const business of BusinessModel.collection.find<BusinessRecord>({}, SCAN))
    publicData.applyBusiness(business);
  for await (const { _id, revision } of RemovalModel.collection.find<RemovalRecord>({}, SCAN)) {
    publicData.removeBusiness(_id, revision);
  }
  for await (const listing of ListingModel.collection.find<ListingRecord>({}, SCAN)) {
    vanishedListings.delete(listing._id);
    publicData.applyListing(listing);
  }
  for (const id of vanishedListings) publicData.removeListing(id);
  publicData.markComplete(meta.catalogCounter, meta.catalogEpoch);
}
