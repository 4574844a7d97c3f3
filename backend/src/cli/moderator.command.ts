import { Command } from 'commander';
import { OperatorError } from '../config/OperatorError';
import { setModerator } from '../services/account.service';
import { requireExistingDatabase, withDatabase } from './withDatabase';

export const moderatorCommand = new Command('moderator').description('make or unmake a moderator');

for (const [name, isModerator] of [
  ['add', true],
  ['remove', false],
] as const) {
  moderatorCommand
    .command(name)
    .description(isModerator ? 'make an existing account a moderator' : 'make a moderator an ordinary user again')
    .argument('<email>', "the account's sign-in address")
    .action(async (typed: string) => {
      requireExistingDatabase();
      const email = typed.trim().toLowerCase();
      if (!(await withDatabase(() => setModerator(email, isModerator)))) {
        throw new OperatorError(`No account has the address ${email}; sign up in the app first.`);
      }
      console.log(`${email} is ${isModerator ? 'now' : 'not'} a moderator.`);
    });
}
