import { CONFIRMED_CONTACTS } from '@delta/shared/rules/emergency';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Speech from 'expo-speech';
import { Platform, Share } from 'react-native';
import { aBusiness, aUser, boatInput } from '../../shared/test/factories';
import { writtenAngles } from '../src/i18n/positionWording';
import { callPhone } from '../src/services/contact.service';
import { refreshEmergencyContacts } from '../src/services/emergency.service';
import { useSyncedState } from '../src/services/sync.service';
import { emergencyContacts } from '../src/store/emergency.store';
import { lastFix } from '../src/store/location.store';
import { preferences } from '../src/store/preferences.store';
import { goTo, openApp } from './support/openApp';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const SARMIENTO = { lat: -34.3989, lng: -58.57298 };
const never = () => new Promise(() => {});
const press = async (name, role = 'button') => void fireEvent.press(await screen.findByRole(role, { name }));
const dialled = (url) => waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith(url));
const choose = (changes) => act(() => preferences.update((chosen) => ({ ...chosen, ...changes })));
const script = (label = 'Qué decir') =>
  within(screen.getByLabelText(label))
    .getAllByText(/\.$/)
    .map((line) => line.props.children);

async function openSheet(world = {}) {
  const standIn = await openApp(world);
  await press(/^SOS/);
  await screen.findByRole('button', { name: /, 106/ });
  return standIn;
}

/** Grants location, and returns a GPS that the test moves. */
function grantLocation() {
  const gps = {
    remove: jest.fn(),
    async report({ lat, lng }, accuracy = 8) {
      await waitFor(() => expect(Location.watchPositionAsync).toHaveBeenCalled());
      const [, listener] = Location.watchPositionAsync.mock.lastCall;
      await act(async () => listener({ coords: { latitude: lat, longitude: lng, accuracy }, timestamp: Date.now() }));
    },
  };
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.watchPositionAsync.mockResolvedValue(gps);
  return gps;
}

beforeEach(async () => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  await emergencyContacts.update(() => CONFIRMED_CONTACTS);
  await lastFix.update(() => null);
  await choose({ language: null, audience: null, dock: null, unsent: [] });
});

test('a first launch that was never online lists the confirmed numbers, and each dials', async () => {
  await openSheet({ reachable: false });

  expect(screen.getByText('Por radio: VHF canal 16')).toBeOnTheScreen();
  for (const number of ['106', '911', '107', '100', '103']) {
    await press(new RegExp(`^Llamar a .*, ${number}`));
    await dialled(`tel:${number}`);
  }
});

test('where nothing can dial, the number is shown with a copy button', async () => {
  await openSheet({ reachable: false });
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await press(/, 911/);
  await press('Copiar');

  await waitFor(() => expect(Clipboard.setStringAsync).toHaveBeenCalledWith('911'));
});

test("calling off iOS's question before a call is not taken for having no dialler", async () => {
  await openSheet({ reachable: false });
  Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  if (Platform.OS === 'ios') Linking.canOpenURL.mockResolvedValueOnce(true);

  await act(async () => void callPhone('106'));

  const offers = screen.queryAllByRole('button', { name: 'Copiar' });
  expect(offers).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test("the moderators' list replaces the shipped one, and an empty or broken reply does not replace that", async () => {
  const towing = { ...CONFIRMED_CONTACTS[1], id: 'towing', label: 'Remolque de prueba', phone: '1100000102' };
  const page = (...items) => ({ items, nextCursor: null });
  const standIn = await openSheet({ answers: { listEmergencyContacts: () => page(CONFIRMED_CONTACTS[0], towing) } });
  await screen.findByText(/Remolque de prueba/);

  for (const reply of [page(), page(towing), page({ id: 'broken' }), '<html>Wi-Fi</html>']) {
    standIn.answers.listEmergencyContacts = () => reply;
    await act(refreshEmergencyContacts);
    expect(screen.getAllByRole('button', { name: /^Llamar a / })).toHaveLength(2);
  }
});

test('with storage full, the numbers stay and a contact ashore says that it was not kept', async () => {
  await openSheet({ answers: { listEmergencyContacts: () => ({ items: CONFIRMED_CONTACTS, nextCursor: null }) } });
  const store = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  try {
    await act(refreshEmergencyContacts);
    await press('Agregar un contacto');
    fireEvent.changeText(screen.getByLabelText('Nombre'), 'Marta');
    fireEvent.changeText(screen.getByLabelText('Teléfono'), '11 0000-0106');
    await press('Guardar');

    expect(await screen.findByText(/^No queda espacio en este equipo/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Llamar a / })).toHaveLength(5);
  } finally {
    AsyncStorage.setItem.mockImplementation(store);
  }
  await press('Quitar');
  await screen.findByRole('button', { name: 'Agregar un contacto' });
});

test('when the location request never returns, calls work and the last fix shows with its age', async () => {
  grantLocation();
  Location.watchPositionAsync.mockImplementation(never);
  await lastFix.update(() => ({ ...SARMIENTO, accuracyM: 12, at: Date.now() - 3 * 86_400_000 }));
  await openSheet({ reachable: false });

  await press(/, 106/);

  await dialled('tel:106');
  expect(await screen.findByText('Última posición · ±12 m · hace 3 días')).toBeOnTheScreen();
  expect(screen.getByText(/^Posición vieja/)).toBeOnTheScreen();
  expect(script()).toContainEqual(expect.stringMatching(/^Mi última posición, de hace 72 horas, es 34 grados/));
});

test('the position follows the GPS until the sheet closes, and can be read, copied and sent', async () => {
  const gps = grantLocation();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openSheet({ reachable: false });

  await gps.report({ lat: -34.6037, lng: -58.3816 }, 400);
  expect(screen.getByText(/^Posición aproximada/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Cerca de|A unos)/)).toBeNull();

  await gps.report(SARMIENTO);
  for (const line of ['34° 23,934′ S', '58° 34,379′ O', '-34.39890, -58.57298', 'Cerca de Río Sarmiento']) {
    expect(screen.getByText(line)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/^Posición aproximada/)).toBeNull();

  for (const action of ['Leer', 'Copiar', 'SMS', 'Compartir']) await press(action);
  const [written] = Clipboard.setStringAsync.mock.lastCall;
  expect(written).toContain('34° 23,934′ S, 58° 34,379′ O (-34.39890, -58.57298). Cerca de Río Sarmiento.');
  expect(share).toHaveBeenCalledWith({ message: written });
  await dialled(`sms:${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(written)}`);
  expect(Speech.speak.mock.lastCall[0]).toMatch(/^Mi posición es 34 grados 23 coma 9\s3\s4 minutos sur, 58 grados/);

  await press('Cerrar');
  await waitFor(() => expect(gps.remove).toHaveBeenCalled());
});

test.each([
  [{ lat: -34.4167, lng: -58.5833 }, 'en', ['34° 25.002′ S', '58° 34.998′ W']],
  [{ lat: -34.4167, lng: -58.5833 }, 'es', ['34° 25,002′ S', '58° 34,998′ O']],
  [{ lat: -34.9999999, lng: 58.05 }, 'en', ['35° 00.000′ S', '58° 03.000′ E']],
])('%j is written in %s as %j', (point, language, angles) => {
  expect(writtenAngles(point, language)).toEqual(angles);
});

test('with location denied there are no coordinates, and neither the dock nor an old fix stands in', async () => {
  const denied = { status: 'denied', canAskAgain: false };
  Location.getForegroundPermissionsAsync.mockResolvedValue(denied);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(denied);
  await lastFix.update(() => ({ ...SARMIENTO, accuracyM: 8, at: Date.now() }));
  await choose({ audience: 'river_user', dock: { name: 'Los Sauces', ...SARMIENTO } });
  await openSheet({ reachable: false });

  expect(screen.getByText('Coordenadas no disponibles')).toBeOnTheScreen();
  expect(screen.queryByText(/34°|34 grados/)).toBeNull();
  expect(script().slice(1, 4)).toEqual([
    'No tengo coordenadas. Estoy en [río y muelle más cercano].',
    'Estoy en [partido y localidad].',
    'Mi muelle es Los Sauces (Cerca de Río Sarmiento).',
  ]);

  await press('Volver a pedir permiso');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test("a boater's radio call comes first, in the standard order, with position and boat", async () => {
  const gps = grantLocation();
  const boat = { ...boatInput({ lengthM: 5.2, registration: 'REY 000000' }), id: 'garza' };
  await openSheet({ user: aUser({ audience: 'boater' }), boats: [boat] });
  await gps.report(SARMIENTO);
  await screen.findByRole('radio', { name: 'La Garza' });

  await press('Entra agua', 'radio');
  await press('Una persona más');
  await press('Una persona más');

  await waitFor(() =>
    expect(script()).toEqual([
      'MAYDAY, MAYDAY, MAYDAY.',
      'Aquí La Garza, La Garza, La Garza.',
      expect.stringMatching(/^Mi posición es .* minutos oeste\. Cerca de Río Sarmiento\./),
      'Nos entra agua.',
      'Necesitamos rescate inmediato.',
      'Hay 2 personas a bordo.',
      'Mi embarcación es La Garza, lancha, de 5,2 metros, matrícula REY 000000.',
      'Cambio.',
    ]),
  );
  await press('PAN-PAN', 'radio');
  await press('Sin motor', 'radio');
  await press('Otra', 'radio');
  await press('Leer el mensaje');
  await waitFor(() => expect(Speech.speak).toHaveBeenCalled());
  expect(Speech.speak.mock.lastCall[0]).toMatch(
    /^PAN-PAN, PAN-PAN, PAN-PAN\. Mi posición .* remolque\. Hay 2 .* Cambio\.$/,
  );
});

test('in English, a visitor gets the phone script with each Spanish line beside its meaning', async () => {
  await choose({ audience: 'tourist', language: 'en' });
  await openSheet({ reachable: false });

  expect(script('What to say').slice(0, 2)).toEqual([
    'Tengo una emergencia en el río, en el Delta.',
    'I have an emergency on the river, in the Delta.',
  ]);
});

test('a stored mechanic and the contact ashore are one tap away, and the contact is not shown to the next account', async () => {
  await openSheet({ user: aUser(), businesses: [aBusiness({ name: 'Motores de Prueba', category: 'mechanic' })] });
  await press(/^Llamar a Motores de Prueba · Mecánica/);
  await dialled('tel:+541100000100');

  await press('Agregar un contacto');
  fireEvent.changeText(screen.getByLabelText('Nombre'), 'Marta');
  fireEvent.changeText(screen.getByLabelText('Teléfono'), '011 15 5555-1234');
  await press('Guardar');
  await press('Llamar a Marta');
  await dialled('tel:+5491155551234');
  await press('Mandar SMS');
  await dialled(expect.stringMatching(/^sms:\+5491155551234[?&]body=Necesito%20ayuda/));

  screen.unmount();
  await openSheet({ user: aUser() });
  expect(screen.queryByText('Marta')).toBeNull();
});

test('a screen that crashes still offers the sheet, even when the same data breaks a part of it', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openApp({ user: aUser(), reachable: false });
  await goTo('Trips');
  const broken = (id) => ({ id, content: { date: null } });
  await act(async () => useSyncedState.setState({ trips: { a: broken('a'), b: broken('b') } }));

  expect(await screen.findByText('Esta pantalla falló')).toBeOnTheScreen();
  await press('SOS: emergencia');
  await press(/, 911/);

  await dialled('tel:911');
  expect(screen.getByText('Coordenadas no disponibles')).toBeOnTheScreen();
  logged.mockRestore();
});
