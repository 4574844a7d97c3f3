import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { aBusiness, aListing } from '../../shared/test/factories';
import { navigator } from '../src/navigation/AppNavigator';
import { goTo, openApp } from './support/openApp';

const stack = () => navigator.getRootState().routes;

test('going back and forth between two records never moves a screen within the native stack', async () => {
  const [shop, boat] = [aBusiness(), aListing()];
  await openApp({ businesses: [shop], listings: [boat] });
  await goTo('Listing', { id: boat.id });
  await goTo('Business', { id: shop.id });
  const [, listing, business] = stack();

  await goTo('Listing', { id: boat.id });

  expect(stack().map(({ name }) => name)).toEqual(['Tabs', 'Business', 'Listing']);
  expect(stack()[2].key).not.toBe(listing.key);
  await act(async () => navigator.goBack());
  expect(stack().at(-1).key).toBe(business.key);
});

test('a link opens its screen over the tabs, whether it starts the app or finds it running', async () => {
  const [shop, boat] = [aBusiness({ name: 'Náutica Sur' }), aListing({ title: 'Lancha open' })];
  Linking.getInitialURL.mockReturnValueOnce(`deltanautico://business/${shop.id}`);
  await openApp({ businesses: [shop], listings: [boat] });
  await screen.findAllByText('Náutica Sur');
  expect(stack().map(({ name }) => name)).toEqual(['Tabs', 'Business']);

  const [, receive] = Linking.addEventListener.mock.lastCall;
  await act(async () => receive({ url: `deltanautico://listing/${boat.id}` }));

  await screen.findAllByText('Lancha open');
  expect(stack().map(({ name }) => name)).toEqual(['Tabs', 'Business', 'Listing']);
});

test("the system's way back closes a sheet first, and stays on its screen", async () => {
  await openApp();
  await goTo('Places');
  fireEvent.press(await screen.findByRole('button', { name: 'Filtros' }));
  const sheet = await screen.findByTestId('modal');

  if (Platform.OS === 'android') await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(sheet, 'accessibilityEscape');

  expect(screen.queryByTestId('modal')).toBeNull();
  expect(stack().at(-1).name).toBe('Places');
});
