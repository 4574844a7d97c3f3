import { tripInputSchema } from '@delta/shared/schemas/trip';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { aBusiness, aListing, aUser, tripInput } from '../../shared/test/factories';
import { signIn } from '../src/services/account.service';
import { api, http } from '../src/services/api';
import { refreshCatalog } from '../src/services/catalog.service';
import { newId } from '../src/services/ids';
import { queryClient } from '../src/services/queryClient';
import { catchUp } from '../src/services/startup';
import { syncRecords, useSyncedState, waitingEditCount, writeRecord } from '../src/services/sync.service';
import { setSession } from '../src/store/session.store';
import { goTo, openApp } from './support/openApp';
import { Refusal } from './support/standIn';

const BANNER = /^Sin conexión/;
const CREDENTIALS = { email: 'ana@example.com', password: 'río arriba 2027' };

const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));
const addTrip = (name) => act(() => writeRecord('trips', newId(), tripInputSchema.parse(tripInput({ name }))));
const namesOn = (standIn) => standIn.answers.listTrips().items.map((trip) => trip.name);
const untilSynced = () => waitFor(() => expect(waitingEditCount()).toBe(0));

/** Lets the stand-in fail on the trips that `failureOf` names. */
function failSome(standIn, failureOf) {
  const { putTrip } = standIn.answers;
  standIn.answers.putTrip = (request) => {
    const failure = failureOf(request);
    return failure ? Promise.reject(failure) : putTrip(request);
  };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [
    'the network changes, whatever NetInfo says of it',
    () =>
      ['none', 'cellular'].forEach((type) => NetInfo.addEventListener.mock.lastCall[0]({ type, isConnected: false })),
  ],
  [
    'the app comes to the front',
    () => AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')),
  ],
  ['any other request gets through', () => api.config()],
])('an edit waits offline, and is sent and the banner cleared when %s', async (_, happen) => {
  const standIn = await openApp({ user: aUser(), reachable: false });
  await goTo('Trips');
  await addTrip('Sin señal');
  expect(await screen.findByText('Sin sincronizar')).toBeOnTheScreen();
  expect(await screen.findByText(BANNER)).toBeOnTheScreen();

  standIn.reachable = true;
  await act(async () => happen());

  await untilSynced();
  expect(namesOn(standIn)).toEqual(['Sin señal']);
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('a 401 asks for sign-in and keeps the queue, which then syncs', async () => {
  const user = aUser();
  const standIn = await openApp({ user, answers: { signIn: () => ({ user, token: 'fresh' }) } });
  failSome(standIn, ({ headers }) => headers.Authorization !== 'Bearer fresh' && new Refusal(401, 'sign_in_required'));
  await addTrip('En cola');

  fireEvent.changeText(await screen.findByLabelText('Contraseña'), CREDENTIALS.password);
  fireEvent.changeText(screen.getByLabelText('Correo electrónico'), user.email);
  expect(waitingEditCount()).toBe(1);
  await press('Ingresar');

  await untilSynced();
  expect(namesOn(standIn)).toEqual(['En cola']);
});

test('an edit that is refused stays, with its reason; neither it nor one that the server fails on holds up the rest', async () => {
  const standIn = await openApp({ user: aUser(), reachable: false });
  const failures = {
    Rechazada: new Refusal(422, 'invalid_fields', { name: 'too_long' }),
    Fallida: new Refusal(500, 'internal'),
  };
  failSome(standIn, ({ body }) => failures[body.name]);
  await goTo('Trips');
  for (const name of ['Rechazada', 'Fallida', 'Buena']) await addTrip(name);

  standIn.reachable = true;
  await act(syncRecords);
  expect(namesOn(standIn)).toEqual(['Buena']);
  expect(screen.getByText(/Es demasiado largo/)).toBeOnTheScreen();

  delete failures.Fallida;
  await act(syncRecords);
  expect(namesOn(standIn)).toEqual(['Buena', 'Fallida']);
  expect(screen.getByText('Rechazada')).toBeOnTheScreen();
});

test("A is warned before signing out; B neither sees nor sends A's edit, which syncs when A is back", async () => {
  const [ana, beto] = [aUser(), aUser()];
  const standIn = await openApp({ user: ana, reachable: false });
  const enterAs = (user) => {
    Object.assign(standIn.answers, { signIn: () => ({ user, token: user.id }), getMe: () => user });
    return act(() => signIn(CREDENTIALS).then(catchUp).then(syncRecords));
  };
  await addTrip('De Ana');
  await goTo('Profile');
  await press('Cerrar sesión');
  await press(/igual/);
  await waitFor(() => expect(useSyncedState.getState().trips).toEqual({}));

  standIn.reachable = true;
  await enterAs(beto);
  await goTo('Trips');
  expect(await screen.findByText('Planificá tu primera salida')).toBeOnTheScreen();
  expect(namesOn(standIn)).toEqual([]);

  await enterAs(ana);
  const senders = standIn.requests.filter(({ name }) => name === 'putTrip').map(({ headers }) => headers.Authorization);
  expect(senders).toEqual([`Bearer ${ana.id}`]);
});

test("what a guest was reading stays through sign-in, but one account's reads never reach the next", async () => {
  const listing = aListing({ description: 'Con tráiler' });
  const heldListings = () => queryClient.getQueriesData({ queryKey: ['getListing'] }).flatMap(([, data]) => data ?? []);
  const standIn = await openApp({ listings: [listing] });
  await goTo('Listing', { id: listing.id });
  await screen.findByText('Con tráiler');
  standIn.reachable = false;

  await act(() => setSession({ user: aUser(), token: 'ana' }));
  expect(heldListings()).toMatchObject([{ id: listing.id }]);

  await act(() => setSession({ user: aUser(), token: 'beto' }));
  expect(heldListings()).toEqual([]);
});

test('a Wi-Fi login page with status 200 counts as offline, and stored data and the outbox stay', async () => {
  const trips = [{ ...tripInputSchema.parse(tripInput({ name: 'Guardada' })), id: newId() }];
  await openApp({ user: aUser(), businesses: [aBusiness({ name: 'Electro Río' })], trips });
  await act(() => Promise.all([refreshCatalog(), syncRecords()]));

  http.defaults.adapter = async (config) => ({ status: 200, data: '<html>Wi-Fi</html>', headers: {}, config });
  await addTrip('Nueva');
  await act(() => Promise.all([catchUp(), refreshCatalog(), syncRecords()]));

  await goTo('Directory');
  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
  expect(await screen.findByText('Electro Río')).toBeOnTheScreen();
  await goTo('Trips');
  expect(await screen.findByText('Guardada')).toBeOnTheScreen();
  expect(waitingEditCount()).toBe(1);
});

test('a server that does not answer gets the banner over the stored data', async () => {
  const standIn = await openApp({ businesses: [aBusiness({ name: 'Electro Río' })] });
  await goTo('Directory');
  await screen.findByText('Electro Río');
  const { health } = standIn.answers;
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  standIn.answers.health = () => answered.then(health);

  const asking = api.health();

  expect(await screen.findByText(/^Sin conexión · datos de hace/)).toBeOnTheScreen();
  expect(screen.getByText('Electro Río')).toBeOnTheScreen();
  await act(() => (answer(), asking));
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('an edit that could not be read back after a restart is refused rather than stored', async () => {
  await openApp({ user: aUser(), reachable: false });
  const nameless = { ...tripInputSchema.parse(tripInput()), name: '' };
  await expect(writeRecord('trips', newId(), nameless)).rejects.toMatchObject({ fields: { name: 'required' } });
  expect(waitingEditCount()).toBe(0);
});
