import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { aUser, tripInput } from '../../shared/test/factories';
import { tripInputSchema } from '../../shared/src/schemas/trip';
import { catchUp } from '../src/services/startup';
import { writeRecord } from '../src/services/sync.service';
import { accountKey, rows } from '../src/store/rows';
import { useSession } from '../src/store/session.store';
import { goTo, openApp } from './support/openApp';
import { Refusal } from './support/standIn';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const sent = (standIn, route) => standIn.requests.filter(({ name }) => name === route);

async function confirmDeletionOffline(standIn) {
  await goTo('DeleteAccount');
  await type('Escribí ELIMINAR para confirmar', 'eliminar');
  standIn.reachable = false;
  await press('Eliminar para siempre');
  await screen.findByText(/No pudimos confirmar la eliminación/);
}

test.each([
  ['boater', false, false],
  ['business', true, false],
  ['moderator', true, true],
])("a %s's Profile offers what the role allows", async (role, hasBusinesses, moderates) => {
  await openApp({ user: aUser({ role }) });
  await goTo('Profile');

  await screen.findByRole('button', { name: 'Registrar mi negocio' });
  const offered = ['Mis negocios', 'Moderación'].map((name) => screen.queryByRole('button', { name }) !== null);
  expect(offered).toEqual([hasBusinesses, moderates]);
});

test.each([
  ['Terms', 'Lo que no se tolera'],
  ['Privacy', 'Tus datos están a cargo de quien administra este servidor.'],
  ['Credits', /GSHHG/],
  ['DeleteAccount', 'Ingresar para eliminarla'],
])('a guest with no signal can read %s', async (name, words) => {
  await openApp({ reachable: false });
  await goTo(name);
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('signing out warns of an unsynced trip, which is then kept and never sent as the next account', async () => {
  const [first, second] = [aUser(), aUser()];
  const standIn = await openApp({ user: first, reachable: false });
  await act(() => writeRecord('trips', randomUUID(), tripInputSchema.parse(tripInput())));
  await goTo('Profile');

  await press('Cerrar sesión');
  await screen.findByText('Hay 1 cambio sin sincronizar');
  await press('Salir igual');
  await press('Ingresar');
  Object.assign(standIn.answers, { signIn: () => ({ user: second, token: 'second' }), getMe: () => second });
  standIn.reachable = true;
  await type('Correo electrónico', second.email);
  await type('Contraseña', 'la de la segunda');
  await press('Ingresar');

  await waitFor(() => expect(sent(standIn, 'listTrips')).not.toEqual([]));
  expect(sent(standIn, 'putTrip')).toEqual([]);
  expect((await rows.keysUnder(accountKey(first.id))).join()).toContain('trips');
});

test('where the server sends mail, the reset screen asks for a code', async () => {
  const config = { mapTileUrl: null, mapAttribution: null, contactEmail: null, publicUrl: null, demo: false };
  const standIn = await openApp({ answers: { config: () => ({ ...config, sendsMail: true }), requestReset() {} } });
  await goTo('ResetPassword');

  await type('Correo electrónico', ' Ana@example.com');
  await press('Mandarme el código');

  await screen.findByText(/Si ana@example.com tiene una cuenta/);
  expect(sent(standIn, 'requestReset')).toMatchObject([{ body: { email: 'ana@example.com' } }]);
});

test('a waiting deletion goes out on reconnect and clears the device', async () => {
  const user = aUser();
  const standIn = await openApp({ user, answers: { getDeletion: () => ({ deleted: false }), deleteMe() {} } });
  await confirmDeletionOffline(standIn);

  standIn.reachable = true;
  await act(catchUp);

  await screen.findByText('Eliminamos tu cuenta');
  expect(sent(standIn, 'deleteMe')).toHaveLength(1);
  expect(await rows.keysUnder(accountKey(user.id))).toEqual([]);
});

test('a session that ended is not taken for a finished deletion', async () => {
  const user = aUser();
  const deleteMe = () => Promise.reject(new Refusal(401, 'sign_in_required'));
  const standIn = await openApp({ user, answers: { getDeletion: () => ({ deleted: false }), deleteMe } });
  await confirmDeletionOffline(standIn);

  standIn.reachable = true;
  await act(catchUp);

  await screen.findByText('Tu sesión terminó. Ingresá de nuevo para seguir.');
  expect(useSession.getState().user).toMatchObject({ id: user.id });
  expect(await rows.keysUnder(accountKey(user.id, 'deletion'))).toHaveLength(1);
});
