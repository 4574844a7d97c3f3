import { BusinessIndex } from '@delta/shared/catalog/BusinessIndex';
import { CatalogSearch } from '@delta/shared/catalog/CatalogSearch';
import { CATEGORIES } from '@delta/shared/rules/sections';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { aBusiness, aListing, aUser, TIGRE } from '../../shared/test/factories';
import { textsIn } from '../src/i18n/texts';
import { choosePreference, refreshAccount } from '../src/services/preferences.service';
import { preferences } from '../src/store/preferences.store';
import { setSession } from '../src/store/session.store';
import { goTo, openApp } from './support/openApp';

function heldReply() {
  let release;
  const promise = new Promise((resolve) => (release = resolve));
  return { promise, release: (value) => act(async () => release(value)) };
}

test('search knows each category by the names that the app shows for it', () => {
  const engine = new CatalogSearch(new BusinessIndex(CATEGORIES.map((category) => aBusiness({ category }))));
  for (const { category: singular, categories: plural } of [textsIn('es'), textsIn('en')]) {
    for (const category of CATEGORIES) {
      for (const name of [singular[category], plural[category]]) {
        const { businesses, places, rentals } = engine.search(name);
        expect([...businesses, ...places, ...rentals].map((business) => business.category)).toContain(category);
      }
    }
  }
});

test('a slow earlier search reply does not replace a later one', async () => {
  const slow = heldReply();
  const only = (title) => ({
    businesses: [],
    listings: [aListing({ title })],
    places: [],
    rentals: [],
    suggestions: [],
  });
  const search = jest.fn(({ query }) => (query.q === 'ancla' ? slow.promise : only('Remo de madera')));
  await openApp({ answers: { search } });
  await goTo('Search');

  fireEvent.changeText(await screen.findByPlaceholderText('Servicios, lanchas, lugares…'), 'ancla');
  await waitFor(() => expect(search).toHaveBeenCalled());
  fireEvent.changeText(screen.getByDisplayValue('ancla'), 'remo');
  await screen.findByText('Remo de madera');
  await slow.release(only('Ancla de 6 kg'));

  expect(screen.getByText('Remo de madera')).toBeOnTheScreen();
  expect(screen.queryByText('Ancla de 6 kg')).toBeNull();
});

test('a saved business is called from Home in one tap', async () => {
  const saved = aBusiness({ name: 'Electro Sauce', phone: '+541155551234' });
  const myFavoriteIds = () => ({ business: [saved.id], listing: [] });
  await openApp({ user: aUser({ audience: 'river_user' }), businesses: [saved], answers: { myFavoriteIds } });
  await screen.findByText('Tus guardados');

  fireEvent.press(screen.getByRole('button', { name: 'Llamar a Electro Sauce' }));

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:+541155551234'));
});

test('a choice made while an earlier one is on the wire is kept and sent too', async () => {
  const [user, first] = [aUser(), heldReply()];
  const updateMe = jest.fn(({ body }) => (body.audience === 'tourist' ? first.promise : { ...user, ...body }));
  await openApp({ user, answers: { updateMe } });

  await act(() => choosePreference('audience', 'tourist'));
  await waitFor(() => expect(updateMe).toHaveBeenCalled());
  await act(() => choosePreference('audience', 'boater'));
  await first.release({ ...user, audience: 'tourist' });

  await waitFor(() => expect(preferences.get()).toMatchObject({ audience: 'boater', unsent: [] }));
  expect(updateMe.mock.lastCall[0].body).toEqual({ audience: 'boater' });
});

test("an account's dock and recently viewed leave with it", async () => {
  const business = aBusiness({ name: 'Museo', category: 'broker' });
  await openApp({ user: aUser({ dock: { name: 'Los Sauces', ...TIGRE } }), businesses: [business] });
  await act(refreshAccount);
  await goTo('Business', { id: business.id });
  await goTo('Home');
  expect(await screen.findByRole('button', { name: 'Borrar: Visto hace poco' })).toBeOnTheScreen();
  expect(preferences.get().dock.name).toBe('Los Sauces');

  await act(() => setSession({ user: null, token: null }));

  expect(screen.queryByText('Museo')).toBeNull();
  expect(preferences.get().dock).toBeNull();
});
