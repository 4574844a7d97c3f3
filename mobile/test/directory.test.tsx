import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { aBusiness, aUser } from '../../shared/test/factories';
import { goTo, openApp } from './support/openApp';

const WRITTEN = '2027-01-02T12:00:00.000Z';
const ana = aUser();
const workshop = aBusiness({
  name: 'Electro Río',
  email: 'taller@example.com',
  ratingAvg: 4,
  ratingCount: 1,
  starCounts: [0, 0, 0, 1, 0],
});
const review = {
  id: 'review',
  businessId: workshop.id,
  authorId: ana.id,
  authorName: ana.displayName,
  stars: 4,
  comment: 'Vino en el día',
  status: 'visible',
  reply: null,
  createdAt: WRITTEN,
  updatedAt: WRITTEN,
};

const pageOf = (...items) => ({ items, nextCursor: null });
const sent = (standIn, name) => standIn.requests.filter((request) => request.name === name);

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('a card calls, and a business never opened before opens without signal', async () => {
  const standIn = await openApp({ businesses: [workshop] });
  await goTo('Directory');
  await press('Llamar a Electro Río');
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:+541100000100'));

  standIn.reachable = false;
  await goTo('Business', { id: workshop.id });
  await press('Correo');

  expect(await screen.findByText('Las reseñas se leen con conexión.')).toBeOnTheScreen();
  expect(decodeURIComponent(Linking.openURL.mock.lastCall[0])).toMatch(/^mailto:taller@example.com.*en Delta Náutico/);
  expect(screen.queryByRole('button', { name: 'WhatsApp' })).toBeNull();
});

test('a review needs stars, and waits in its form while there is no signal', async () => {
  const answers = { getMyReview: () => null, putReview: () => review };
  const standIn = await openApp({ user: ana, businesses: [workshop], answers });
  await goTo('ReviewForm', { businessId: workshop.id });
  fireEvent.changeText(await screen.findByLabelText('Comentario (opcional)'), 'Vino en el día');
  await press('Publicar reseña');
  expect(await screen.findByText('Revisá los campos marcados.')).toBeOnTheScreen();

  standIn.reachable = false;
  await press('4 estrellas', 'radio');
  await press('Publicar reseña');
  expect(await screen.findByText(/^No hay conexión/)).toBeOnTheScreen();
  standIn.reachable = true;
  await press('Publicar reseña');

  await waitFor(() => expect(sent(standIn, 'putReview')).toHaveLength(1));
  expect(sent(standIn, 'putReview')[0].body).toEqual({ stars: 4, comment: 'Vino en el día' });
});

test('an owner sees why a profile was rejected, is warned of a namesake, and sends it again', async () => {
  const hours = { fri: [['20:00', '24:00']] };
  const rejected = aBusiness({ status: 'rejected', ownerId: ana.id, rejectionReason: 'No atiende', hours });
  const answers = { myBusinesses: () => pageOf(rejected), getBusiness: () => rejected, updateBusiness: () => rejected };
  const standIn = await openApp({ user: ana, businesses: [workshop], answers });
  await goTo('MyBusinesses');
  expect(await screen.findByText(/Motivo: No atiende/)).toBeOnTheScreen();

  await press(`Editar ${rejected.name}`);
  fireEvent.changeText(await screen.findByLabelText('Nombre'), 'electro rio');
  expect(await screen.findByText('Ya existe un negocio con este nombre: Electro Río.')).toBeOnTheScreen();
  expect(screen.getByText('Electro Río ya usa este teléfono.')).toBeOnTheScreen();
  await press('Enviar a revisión');

  await waitFor(() => expect(sent(standIn, 'updateBusiness')).toHaveLength(1));
  expect(sent(standIn, 'updateBusiness')[0].body).toMatchObject({ name: 'electro rio', hours });
});

test("someone else's business opens no editor", async () => {
  await openApp({ user: ana, businesses: [workshop] });
  await goTo('BusinessEditor', { id: workshop.id });

  expect(await screen.findByText('Solo su dueño puede hacer eso.')).toBeOnTheScreen();
});

test('reviews are listed in the order asked for, and among my own', async () => {
  const answers = {
    listReviews: () => pageOf(review),
    getMyReview: () => review,
    myReviews: () => pageOf({ ...review, status: 'hidden', businessName: workshop.name }),
  };
  const standIn = await openApp({ user: ana, businesses: [workshop], answers });
  await goTo('Reviews', { id: workshop.id });
  expect(await screen.findByText('Vino en el día')).toBeOnTheScreen();
  await press('Peores', 'radio');
  await waitFor(() => expect(sent(standIn, 'listReviews').at(-1).query.sort).toBe('worst'));

  await goTo('MyReviews');
  expect(await screen.findByText('Oculta')).toBeOnTheScreen();
});

test('a rental shows its lowest price, and a price typed in dollars changes the currency', async () => {
  const prices = { pricePerHour: 9000, priceHalfDay: null, priceDay: 40000, currency: 'ARS' };
  const kayak = { id: 'kayak', businessId: 'rental', name: 'Doble', boatType: 'kayak', capacity: 2, photoUrl: null };
  const company = aBusiness({
    id: 'rental',
    category: 'rental',
    ownerId: ana.id,
    rejectionReason: null,
    fleet: [{ ...kayak, ...prices }],
  });
  const standIn = await openApp({
    user: ana,
    businesses: [company],
    answers: { updateFleetItem: () => company.fleet[0] },
  });
  await goTo('Rentals');
  expect(await screen.findByText('Desde $ 9.000 la hora')).toBeOnTheScreen();

  await goTo('FleetEditor', { businessId: 'rental', id: 'kayak' });
  fireEvent.changeText(await screen.findByLabelText('Por hora'), '');
  fireEvent.changeText(screen.getByLabelText('Día completo'), 'U$S 1.500');
  await press('Guardar');

  await waitFor(() => expect(sent(standIn, 'updateFleetItem')).toHaveLength(1));
  expect(sent(standIn, 'updateFleetItem')[0].body).toMatchObject({
    pricePerHour: null,
    priceDay: 1500,
    currency: 'USD',
  });
});
