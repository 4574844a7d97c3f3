import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';
import { aBusiness, aListing, aUser, boatInput, tripInput } from '../../shared/test/factories';
import { SCREENS } from '../src/navigation/screens';
import { preferences } from '../src/store/preferences.store';
import { PALETTES } from '../src/theme/tokens';
import { goTo, openApp } from './support/openApp';
import { applyPhoneStyles } from './support/phoneStyles';

const rules = applyPhoneStyles();
const ID = '00000000-0000-4000-8000-000000000001';

const classesOnScreen = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.className || props.contentContainerClassName).flatMap(({ props }) =>
    `${props.className ?? ''} ${props.contentContainerClassName ?? ''}`.split(' ').filter(Boolean),
  );
// Icons name themselves in a class that has no style.
const worksOnPhones = (name) => /^(web:|lucide)/.test(name) || (rules[name] && !rules[name].warnings?.length);

test('every screen draws with classes that a phone understands', async () => {
  const trip = tripInput({ id: ID, boatId: ID });
  trip.stages[0].id = ID;
  await openApp({
    user: aUser({ role: 'moderator' }),
    businesses: [aBusiness({ id: ID }), aBusiness({ category: 'restaurant' })],
    listings: [aListing({ id: ID, photoUrls: ['/api/photos/a', '/api/photos/b'] })],
    trips: [trip],
    boats: [boatInput({ id: ID })],
  });
  const used = new Set();

  for (const name of Object.keys(SCREENS)) {
    await goTo('Home');
    await goTo(name, { id: name === 'Guide' ? 'casting_off' : ID, businessId: ID, boatId: ID, stageId: ID });
    await waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
    expect({ name, crashed: screen.queryByText(t('emergency.crashed')) !== null }).toEqual({ name, crashed: false });
    for (const className of classesOnScreen()) used.add(className);
  }

  expect(used).toContain('bg-header');
  expect([...used].filter((name) => !worksOnPhones(name))).toEqual([]);
});

test("the theme's colours reach a sheet, and follow a change of scheme", async () => {
  await openApp();
  await goTo('Market');
  fireEvent.press(await screen.findByRole('button', { name: 'Filtros' }));
  const title = () => screen.getByRole('heading', { name: 'Filtros' });
  expect(title()).toHaveStyle({ color: PALETTES.light.ink, fontFamily: 'Ubuntu-Bold' });

  await act(() => preferences.update((chosen) => ({ ...chosen, scheme: 'dark' })));

  expect(title()).toHaveStyle({ color: PALETTES.dark.ink });
});
