import type { User } from '@delta/shared/schemas/account';
import { preferences, type Preferences } from '../store/preferences.store';
import { setSession, useSession } from '../store/session.store';
import { api } from './api';
import { coalesce } from './coalesce';

type AccountPreference = Preferences['unsent'][number];

/** Takes effect at once, with or without signal, and follows to the account when it can. */
export async function choosePreference<Name extends AccountPreference>(name: Name, value: User[Name]): Promise<void> {
  await preferences.update((chosen) => ({ ...chosen, [name]: value, unsent: [...new Set([...chosen.unsent, name])] }));
  void refreshAccount();
}

/** Sends the choices made here, and takes in the account as other devices left it. Never rejects. */
export const refreshAccount = coalesce(async () => {
  const { user, token } = useSession.getState();
  if (!user || !token) return;
  const sent = preferences.get();
  const body = Object.fromEntries(sent.unsent.map((name) => [name, sent[name]]));
  const options = { asUser: user.id };
  const account = await (sent.unsent.length ? api.updateMe({ body }, options) : api.getMe({}, options)).catch(
    () => undefined,
  );
  if (!account || useSession.getState().user?.id !== account.id) return;
  await setSession({ user: account });
  await adoptPreferences(account, (now) =>
    now.unsent.filter((name) => !sent.unsent.includes(name) || now[name] !== sent[name]),
  );
});

/** Takes the account's choices, except those that `kept` names, which stay to be sent. */
export async function adoptPreferences(account: User, kept: (now: Preferences) => AccountPreference[]): Promise<void> {
  await preferences.update((now) => {
    const unsent = kept(now);
    const { language, audience, dock } = account;
    return { ...now, language, audience, dock, ...Object.fromEntries(unsent.map((name) => [name, now[name]])), unsent };
  });
}
