import { createHash, randomInt } from 'node:crypto';
import { MINUTE_MS } from '@delta/shared/rules/deltaTime';
import type { PasswordChange, PasswordReset, SignedIn, User } from '@delta/shared/schemas/account';
import type { Language } from '@delta/shared/schemas/common';
import { logger } from '../config/logger';
import { settings } from '../config/settings';
import { inTransaction, type Transaction } from '../database/transaction';
import { ResetCodeModel } from '../models/resetCode.model';
import { SessionModel } from '../models/session.model';
import { toUser, UserModel } from '../models/user.model';
import { invalidFields, type ApiError } from './ApiError';
import { sendMail, type Mail } from './mail.service';
import { hashPassword, isPasswordRight } from './password.service';
import { endSessionsOf, startSession } from './session.service';

/** Leaves out the characters that are easily taken for others. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const MAILED_CODE_HOURS = 1;

const RESET_MAIL: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  es: (code) => ({
    subject: 'Tu código para cambiar la contraseña',
    text: `Escribí este código en Delta Náutico para elegir una contraseña nueva:\n\n${code}\n\nSirve una sola vez y vence en una hora. Si no lo pediste, no hace falta que hagas nada.`,
  }),
  en: (code) => ({
    subject: 'Your code to change your password',
    text: `Type this code in Delta Náutico to choose a new password:\n\n${code}\n\nIt works once and expires in an hour. If you did not ask for it, there is nothing to do.`,
  }),
};

const hashOf = (code: string): string =>
  createHash('sha256').update(code.toUpperCase().replace(/[\s-]/g, '')).digest('base64url');
const wrongPassword = (): ApiError => invalidFields({ currentPassword: 'wrong_password' });
const wrongCode = (): ApiError => invalidFields({ code: 'wrong_code' });

export async function changePassword(user: User, { currentPassword, newPassword }: PasswordChange): Promise<SignedIn> {
  const { passwordHash } = await UserModel.findById(user.id).lean().orFail(wrongPassword);
  if (!(await isPasswordRight(currentPassword, passwordHash))) throw wrongPassword();
  return replacePassword(user.id, newPassword, async ({ session }) => {
    await UserModel.exists({ _id: user.id, passwordHash }).session(session).orFail(wrongPassword);
  });
}

/** Replaces any earlier code. Undefined if no account has the address. */
export async function issueResetCode(email: string, hours: number): Promise<{ code: string; user: User } | undefined> {
  const record = await UserModel.findOne({ email, deletionRequestedAt: null }).lean();
  if (!record) return undefined;
  const group = (): string => Array.from({ length: 5 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  const code = `${group()}-${group()}`;
  const expiresAt = new Date(Date.now() + hours * 60 * MINUTE_MS);
  await ResetCodeModel.updateOne({ _id: record._id }, { codeHash: hashOf(code), expiresAt }, { upsert: true });
  return { code, user: toUser(record) };
}

/** Works behind the reply, so that timing does not tell which addresses have accounts. */
export function mailResetCode(email: string): void {
  if (!settings().SMTP_URL) return;
  issueResetCode(email, MAILED_CODE_HOURS)
    .then((issued) => issued && sendMail({ to: email, ...RESET_MAIL[issued.user.language](issued.code) }))
    .catch((err: unknown) => logger.error({ err }, 'A reset code could not be issued'));
}

export async function resetPassword({ email, code, newPassword }: PasswordReset): Promise<SignedIn> {
  const account = await UserModel.exists({ email, deletionRequestedAt: null });
  const liveCode = { _id: account?._id ?? '', codeHash: hashOf(code), expiresAt: { $gt: new Date() } };
  await ResetCodeModel.exists(liveCode).orFail(wrongCode);
  return replacePassword(liveCode._id, newPassword, async ({ session }) => {
    await ResetCodeModel.exists(liveCode).session(session).orFail(wrongCode);
  });
}

/** `checkAgain` runs in the transaction, since hashing is slow enough for another request to get in first. */
async function replacePassword(
  userId: string,
  password: string,
  checkAgain: (tx: Transaction) => Promise<void>,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  const record = await inTransaction(async (tx) => {
    const { session } = tx;
    await checkAgain(tx);
    await ResetCodeModel.deleteOne({ _id: userId }, { session });
    await SessionModel.deleteMany({ userId }, { session });
    return UserModel.findByIdAndUpdate(userId, { passwordHash }, { session }).lean().orFail();
  });
  // A sign-in with the old password may have started a session that the transaction could not see.
  await endSessionsOf(userId);
  return { token: await startSession(userId), user: toUser(record) };
}
