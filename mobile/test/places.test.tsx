import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { aBusiness, TIGRE } from '../../shared/test/factories';
import { openInMaps } from '../src/services/maps.service';
import { goTo, openApp } from './support/openApp';

const grill = aBusiness({
  name: 'La Parrilla',
  category: 'restaurant',
  amenities: { visitor_dock: true, fuel: false },
});
const marina = aBusiness({ name: 'La Guardería', category: 'marina' });

test('the list and the map share their filters, and a pin opens its place', async () => {
  await openApp({ businesses: [grill, marina, aBusiness({ name: 'Electro Norte' })] });
  await goTo('Places');
  expect(await screen.findByText('La Guardería')).toBeOnTheScreen();
  expect(screen.queryByText('Electro Norte')).toBeNull();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Muelle para visitas' }));
  expect(screen.getByText('Hay 1 más sin datos de lo que buscás.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: 'Mapa' }));
  expect(screen.queryByTestId(`pin-${marina.id}`)).toBeNull();

  fireEvent.press(screen.getByTestId(`pin-${grill.id}`));
  expect(await screen.findByText('Sin combustible')).toBeOnTheScreen();
});

test('refusing location takes "near me" away and leaves the list', async () => {
  await openApp({ businesses: [grill] });
  await goTo('Places');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Cerca mío' }));

  expect(await screen.findByText(/^No tenemos permiso para usar tu ubicación/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('checkbox', { name: 'Cerca mío' })).toBeNull());
  expect(await screen.findByText('La Parrilla')).toBeOnTheScreen();
});

test('with no places, a guest sees the empty state and no way to add one', async () => {
  await openApp();
  await goTo('Places');

  expect(await screen.findByText('Todavía no hay lugares')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sumar un lugar' })).toBeNull();
});

test("a pin opens in the phone's own maps app, its name kept as text", async () => {
  await openInMaps(TIGRE, 'Sol & Río (2)');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=-34.42,-58.58&q=Sol%20%26%20R%C3%ADo%202',
      android: 'geo:-34.42,-58.58?q=-34.42,-58.58(Sol%20%26%20R%C3%ADo%202)',
    }),
  );
});
