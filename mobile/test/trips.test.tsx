import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { aBusiness, aUser, boatInput, TIGRE, tripInput } from '../../shared/test/factories';
import { Text } from '../src/components/ui/Text';
import { goTo, openApp } from './support/openApp';
import { Refusal } from './support/standIn';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
// Counts what is drawn, and draws it as usual.
jest.mock('../src/components/ui/Text', () => ({ Text: jest.fn(jest.requireActual('../src/components/ui/Text').Text) }));

const TRIP_ID = '00000000-0000-4000-8000-000000000001';
const BOAT_ID = '00000000-0000-4000-8000-000000000002';

async function openTrip(fields = {}, world = {}) {
  const trips = [tripInput({ id: TRIP_ID, name: 'A la isla', boatId: BOAT_ID, ...fields })];
  const standIn = await openApp({ user: aUser(), trips, boats: [boatInput({ id: BOAT_ID })], ...world });
  await goTo('Trips');
  fireEvent.press(await screen.findByText('A la isla'));
  await screen.findByTestId('trip-total');
  return standIn;
}

test('a keystroke in a 20-stage trip redraws one stage and the totals, with no answer from the server', async () => {
  const stages = Array.from({ length: 20 }, (_, index) => ({
    label: `Muelle ${index}`,
    ...TIGRE,
    lat: -34.42 + index / 100,
  }));
  const standIn = await openTrip({ stages, fuelPricePerLitre: 0 });
  expect(screen.getByText('Una salida tiene como máximo 20 paradas.')).toBeOnTheScreen();
  standIn.answers.putTrip = () => new Promise(() => {});
  fireEvent.press(screen.getByText('Muelle 7'));

  Text.mockClear();
  fireEvent.changeText(screen.getByLabelText('Comida'), '5');

  expect(screen.getByTestId('trip-total')).toHaveTextContent(/^\$\s5$/);
  const drawn = Text.mock.calls.map(([{ children }]) => String(children));
  expect([...new Set(drawn.filter((text) => text.startsWith('Muelle')))]).toEqual(['Muelle 7']);
  for (const untouched of ['SOS', 'Datos de la salida', 'Duplicar']) expect(drawn).not.toContain(untouched);
});

test('a refused edit stays, with its reason, and can be sent again', async () => {
  const standIn = await openTrip();
  const { putTrip } = standIn.answers;
  standIn.answers.putTrip = () => Promise.reject(new Refusal(409, 'limit_reached'));
  fireEvent.changeText(screen.getByLabelText('Nombre de la salida'), 'Al Paraná');

  expect(await screen.findByText(/no aceptó el cambio.*Llegaste al máximo/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Al Paraná')).toBeOnTheScreen();
  standIn.answers.putTrip = putTrip;
  fireEvent.press(screen.getByRole('button', { name: 'Reintentar' }));
  expect(await screen.findByText('Guardada')).toBeOnTheScreen();
});

test("a stop is picked on the map, and the plan goes to the phone's share sheet as text and as GPX", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const place = aBusiness({ name: 'El Recreo', category: 'beach_bar' });
  await openTrip({ departureTime: '10:00' }, { businesses: [place] });
  fireEvent.press(screen.getByRole('button', { name: 'Agregar parada' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Mapa' }));
  fireEvent.press(await screen.findByTestId(`pin-${place.id}`));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Agregar a la salida' })));

  fireEvent.press(await screen.findByRole('button', { name: 'Compartir el plan' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Enviar a alguien en tierra' }));
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/3\. El Recreo.*Regreso estimado: 10:42.*106/s),
  });

  fireEvent.press(screen.getByRole('button', { name: 'Exportar GPX' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType: 'application/gpx+xml' }));
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toContain('<name>3. El Recreo</name>');
});

test('deleting a boat asks first, and leaves its trips without fuel', async () => {
  await openTrip();
  expect(screen.getByText('13 km · 21 min · 7,0 L')).toBeOnTheScreen();
  await goTo('BoatEditor', { id: BOAT_ID });
  fireEvent.press(await screen.findByRole('button', { name: 'Eliminar barco' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Eliminar' }));

  expect(await screen.findByText('13 km · —')).toBeOnTheScreen();
});

test('a blank trip that is left untouched is not kept', async () => {
  await openApp({ user: aUser() });
  await goTo('Trips');
  fireEvent.press(await screen.findByRole('button', { name: 'Nueva salida' }));
  await screen.findByTestId('trip-total');
  fireEvent.press(screen.getByRole('button', { name: 'Volver' }));

  expect(await screen.findByText('Planificá tu primera salida')).toBeOnTheScreen();
});
