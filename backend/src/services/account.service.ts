import type { SignedIn, SignInInput, SignUpInput, User, UserChanges } from '@delta/shared/schemas/account';
import { inTransaction, type Transaction } from '../database/transaction';
import { BusinessModel } from '../models/business.model';
import { isDuplicateKey, newId } from '../models/defineModel';
import { ReviewModel } from '../models/review.model';
import { toUser, UserModel, type UserRecord } from '../models/user.model';
import { sessionCache } from '../readModel/sessionCache';
import { ApiError } from './ApiError';
import { changeListings } from './listingStore.service';
import { logAction } from './log.service';
import { hashPassword, isPasswordRight } from './password.service';
import { startSession } from './session.service';

export async function signUp(
  { password, acceptsTerms, ...profile }: SignUpInput,
  signUpKey?: string,
): Promise<SignedIn> {
  const now = new Date().toISOString();
  const record: UserRecord = {
    _id: newId(),
    ...profile,
    passwordHash: await hashPassword(password),
    signUpKey,
    createdAt: now,
    termsAcceptedAt: acceptsTerms ? now : null,
    deletionRequestedAt: null,
  };
  try {
    await UserModel.insertOne(record);
  } catch (error) {
    if (!isDuplicateKey(error)) throw error;
    const { email } = profile;
    if (signUpKey && (await UserModel.exists({ email, signUpKey }))) return signIn({ email, password });
    throw new ApiError(409, 'email_taken', 'That address already has an account.', { email: 'email_taken' });
  }
  return { token: await startSession(record._id), user: toUser(record) };
}

export async function signIn({ email, password }: SignInInput): Promise<SignedIn> {
  const record = await UserModel.findOne({ email, deletionRequestedAt: null }).lean();
  if (!(await isPasswordRight(password, record?.passwordHash)) || !record) throw wrongCredentials();
  const { _id, passwordHash } = record;
  const token = await startSession(_id);
  // Checking a password is slow. One that was changed meanwhile must not yield a session that outlives the change.
  if (!(await UserModel.exists({ _id, passwordHash, deletionRequestedAt: null }))) throw wrongCredentials();
  return { token, user: toUser(record) };
}

function wrongCredentials(): ApiError {
  return new ApiError(401, 'wrong_credentials', 'The address or the password is wrong.');
}

export function updateAccount(user: User, { role, ...changes }: UserChanges): Promise<User> {
  return inTransaction(async (tx) => {
    if (role) await takeRole(tx, user.id, role);
    const { displayName } = changes;
    if (displayName && displayName !== user.displayName) {
      await ReviewModel.updateMany({ authorId: user.id }, { authorName: displayName }, { session: tx.session });
      await changeListings(tx, { sellerId: user.id }, { sellerName: displayName });
    }
    const record = await UserModel.findByIdAndUpdate(user.id, changes, { session: tx.session, returnDocument: 'after' })
      .lean()
      .orFail();
    tx.afterCommit(() => sessionCache.forget(user.id));
    return toUser(record);
  });
}

/** Never demotes a moderator: only the command line does that. */
export async function takeRole(tx: Transaction, userId: string, role: 'boater' | 'business'): Promise<void> {
  await UserModel.updateOne({ _id: userId, role: { $ne: 'moderator' } }, { role }, { session: tx.session });
  tx.afterCommit(() => sessionCache.forget(userId));
}

/** Returns false if no account has the address. */
export function setModerator(email: string, isModerator: boolean): Promise<boolean> {
  return inTransaction(async (tx) => {
    const { session } = tx;
    const record = await UserModel.findOne({ email, deletionRequestedAt: null }).session(session).lean();
    if (!record) return false;
    if ((record.role === 'moderator') === isModerator) return true;
    const ordinaryRole = (await BusinessModel.exists({ ownerId: record._id }).session(session)) ? 'business' : 'boater';
    await UserModel.updateOne({ _id: record._id }, { role: isModerator ? 'moderator' : ordinaryRole }, { session });
    const action = isModerator ? 'make_moderator' : 'unmake_moderator';
    await logAction(tx, { actorId: null, action, targetType: 'user', targetId: record._id, details: {} });
    tx.afterCommit(() => sessionCache.forget(record._id));
    return true;
  });
}
