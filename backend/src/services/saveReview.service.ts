/**
 * Transactions take turns, and each waits for the disk. So the reviews that arrive while one is running
 * share the next: six round trips, however many they are.
 */
import type { User } from '@delta/shared/schemas/account';
import type { Review, ReviewInput } from '@delta/shared/schemas/review';
import { inTransaction, type Transaction } from '../database/transaction';
import { BusinessModel, type BusinessRecord } from '../models/business.model';
import { newId, rawCollection } from '../models/defineModel';
import { ReviewModel, toPublicReview, type ReviewRecord } from '../models/review.model';
import { ApiError, notFound } from './ApiError';
import { adjustRatings, type ReviewChange } from './rating.service';

interface Save {
  author: User;
  businessId: string;
  input: ReviewInput;
}

type Outcome = ReviewRecord | ApiError;

interface Batch {
  saves: Save[];
  outcomes: Promise<Outcome[]>;
}

const MAX_BATCH_SIZE = 200;

/** The batch whose transaction has not begun. */
let gathering: Batch | undefined;

export async function saveReview(author: User, businessId: string, input: ReviewInput): Promise<Review> {
  if (!gathering || gathering.saves.length >= MAX_BATCH_SIZE) gathering = newBatch();
  const { saves, outcomes } = gathering;
  const place = saves.push({ author, businessId, input }) - 1;
  const outcome = (await outcomes)[place] as Outcome;
  if (outcome instanceof ApiError) throw outcome;
  return toPublicReview(outcome);
}

function newBatch(): Batch {
  const saves: Save[] = [];
  const close = (): void => {
    if (gathering?.saves === saves) gathering = undefined;
  };
  const outcomes = inTransaction((tx) => {
    close();
    return writeAll(tx, saves);
  }).finally(close);
  return { saves, outcomes };
}

async function writeAll(tx: Transaction, saves: readonly Save[]): Promise<Outcome[]> {
  const { session } = tx;
  const pairs = saves.map(({ businessId, author }) => ({ businessId, authorId: author.id }));
  const businesses = await rawCollection(BusinessModel)
    .find({ _id: { $in: pairs.map((pair) => pair.businessId) } }, { session })
    .toArray();
  const stored = await rawCollection(ReviewModel).find({ $or: pairs }, { session }).toArray();

  const latest = new Map<string, ReviewRecord>(stored.map((review) => [keyOf(review), review]));
  const changes: ReviewChange[] = [];
  const outcomes = saves.map((save): Outcome => {
    const business = businesses.find(({ _id }) => _id === save.businessId);
    const refusal = refusalOf(save.author, business);
    if (refusal) return refusal;
    const before = latest.get(keyOf({ businessId: save.businessId, authorId: save.author.id }));
    const after = revised(before, save);
    latest.set(keyOf(after), after);
    if (after !== before) changes.push({ before, after });
    return after;
  });
  if (!changes.length) return outcomes;

  await rawCollection(ReviewModel).bulkWrite(
    changes.map(({ before, after }) =>
      before ? { replaceOne: { filter: { _id: after._id }, replacement: after } } : { insertOne: { document: after } },
    ),
    { session },
  );
  await adjustRatings(tx, businesses, changes);
  return outcomes;
}

function keyOf({ businessId, authorId }: Pick<ReviewRecord, 'businessId' | 'authorId'>): string {
  return `${businessId} ${authorId}`;
}

function refusalOf(author: User, business: BusinessRecord | undefined): ApiError | undefined {
  if (business?.ownerId === author.id) return new ApiError(403, 'own_business', 'Owners cannot review their business.');
  return business?.status === 'approved' ? undefined : notFound();
}

function revised(before: ReviewRecord | undefined, { author, businessId, input }: Save): ReviewRecord {
  const now = new Date().toISOString();
  if (before && before.status !== 'withdrawn') {
    // A retry whose first reply was lost is not an edit.
    const isSame = before.stars === input.stars && before.comment === input.comment;
    return isSame ? before : { ...before, ...input, authorName: author.displayName, updatedAt: now };
  }
  return {
    _id: before?._id ?? newId(),
    businessId,
    authorId: author.id,
    authorName: author.displayName,
    ...input,
    status: before ? 'hidden' : 'visible',
    reply: null,
    createdAt: now,
    updatedAt: now,
  };
}
