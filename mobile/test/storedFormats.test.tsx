import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { bulkStorage } from '../src/store/bulkStorage';
import stored from './fixtures/format-1.json';

jest.mock('expo-secure-store', () => ({ getItemAsync: async () => 'token', setItemAsync: async () => {} }));

// The fixture is what release 0.1.0 stored. Never make it again: add a migration instead.
test('a device at format 1 opens whole with no signal', async () => {
  for (const [key, row] of Object.entries(stored.rows)) await AsyncStorage.setItem(key, JSON.stringify(row));
  for (const [key, row] of Object.entries(stored.bulkRows)) await bulkStorage.setItem(key, JSON.stringify(row));
  // Loaded only now, because the app reads the device as it loads.
  const { App } = require('../App');
  const { goTo } = require('./support/openApp');
  require('../src/services/api').http.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  render(<App />);
  await waitFor(() => expect(require('../src/navigation/AppNavigator').navigator.isReady()).toBe(true));

  expect(await screen.findByRole('radio', { name: 'Vivo el río', checked: true })).toBeOnTheScreen();
  await goTo('Directory');
  expect(await screen.findByText('Electro Ejemplo')).toBeOnTheScreen();
  await goTo('Market');
  expect(await screen.findByText('Lancha de Ana')).toBeOnTheScreen();
  await goTo('Trips');
  expect(await screen.findByText(/14\.039/)).toBeOnTheScreen();
  expect(screen.getByText('Sin sincronizar')).toBeOnTheScreen();
  await goTo('MyBoat');
  expect(await screen.findByText('Carnet náutico')).toBeOnTheScreen();
  await goTo('ListingEditor');
  expect(await screen.findByDisplayValue('Borrador de gomón')).toBeOnTheScreen();
});
