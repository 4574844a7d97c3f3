import type { User } from '@delta/shared/schemas/account';
import { preferences, type Preferences } from '../store/preferences.store';
import { setSession, useSession } from '../store/session.store';
import { api } from './api';
import { coalesce } from './coalesce';

type AccountPreference = Preferences['unsent'][number];

// A dock is someone's home: however their account leaves the device, it goes too.
useSession.subscribe((now, before) => {
  if (before.user && !now.user) void preferences.update((chosen) => ({ ...chosen, dock: null, unsent: [] }));
});

/** Takes effect at once, with or without signal, and follows to the account when it can. */
export async function choosePreference<Name extends AccountPreference>(name: Name, value: User[Name]): Promise<void> {
  await preferences.update((chosen) => ({ ...chosen, [name]: value, unsent: [...new Set([...chosen.unsent, name])] }));
  void refreshAccount();
}

/** Sends the choices made here, and takes in the account as other devices left it. Never rejects. */
export const refreshAccount = coalesce(async () => {
  if (!useSession.getState().token) return;
  // An update waits until the stored choices have been read; before that, none would seem to be unsent.
  await preferences.update((chosen) => chosen);
  const { user } = useSession.getState();
  if (!user) return;
  const sent = preferences.get();
  const body = Object.fromEntries(sent.unsent.map((name) => [name, sent[name]]));
  const options = { asUser: user.id };
  const account = await (sent.unsent.length ? api.updateMe({ body }, options) : api.getMe({}, options)).catch(
    () => undefined,
  );
  if (!account || useSession.getState().user?.id !== account.id) return;
  const changedMeanwhile = (now: Preferences): AccountPreference[] =>
    now.unsent.filter((name) => !sent.unsent.includes(name) || now[name] !== sent[name]);
  // Both take effect in this tick, so a sign-out cannot come between them.
  await Promise.all([setSession({ user: account }), adoptPreferences(account, changedMeanwhile)]);
});

/** Takes the account's choices, except those that `kept` names, which stay to be sent. */
export async function adoptPreferences(account: User, kept: (now: Preferences) => AccountPreference[]): Promise<void> {
  await preferences.update((now) => {
    const unsent = kept(now);
    const { language, audience, dock } = account;
    return { ...now, language, audience, dock, ...Object.fromEntries(unsent.map((name) => [name, now[name]])), unsent };
  });
}
