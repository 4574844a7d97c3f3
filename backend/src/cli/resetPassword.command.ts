import { Command } from 'commander';
import { OperatorError } from '../config/OperatorError';
import { issueResetCode } from '../services/credentials.service';
import { requireExistingDatabase, withDatabase } from './withDatabase';

/** Longer than a mailed code lasts, since a person has to pass it on. */
const CODE_HOURS = 24;

export const resetPasswordCommand = new Command('reset-password')
  .description('print a single-use code with which a user chooses a new password')
  .argument('<email>', "the account's sign-in address")
  .action(async (typed: string) => {
    requireExistingDatabase();
    const email = typed.trim().toLowerCase();
    const issued = await withDatabase(() => issueResetCode(email, CODE_HOURS));
    if (!issued) throw new OperatorError(`No account has the address ${email}.`);
    console.log(`Reset code for ${email}: ${issued.code}`);
    console.log(`It works once, within ${CODE_HOURS} hours, under "I forgot my password" in the app.`);
  });
