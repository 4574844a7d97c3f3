import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { aBusiness, aListing, aUser } from '../../shared/test/factories';
import { navigator } from '../src/navigation/AppNavigator';
import { erasePhotosOf, pickPhotos, releasePhotos, uploadedUrls } from '../src/services/photos.service';
import { goTo, openApp } from './support/openApp';
import { disk } from './support/phoneDisk';

jest.mock('expo-file-system', () => require('./support/phoneDisk').fileSystem);
jest.mock('expo-image-manipulator', () => require('./support/phoneDisk').imageManipulator);
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const picked = (...sizes) => ({ canceled: false, assets: sizes.map((size) => ({ uri: disk.addToCache(size) })) });
const photoFiles = () => [...disk.files].filter(([path]) => path.includes('/photos/'));

beforeEach(() => disk.files.clear());

describe('screens', () => {
  const shop = aBusiness({ category: 'broker', name: 'Náutica Sur' });
  const boat = aListing({
    title: 'Lancha open',
    businessId: shop.id,
    sellerType: 'broker',
    sellerName: shop.name,
    lengthM: 5.2,
    photoUrls: ['/api/photos/a', '/api/photos/b'],
  });
  const part = aListing({ title: 'Hélice', kind: 'part', currency: 'ARS' });

  test('a buyer narrows the Market, opens a boat without signal, calls, and finds its storefront', async () => {
    const standIn = await openApp({ businesses: [shop], listings: [boat, part] });
    await goTo('Market');
    expect(await screen.findByText('Hélice')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('radio', { name: 'Embarcaciones' }));
    await waitFor(() => expect(screen.queryByText('Hélice')).toBeNull());

    standIn.reachable = false;
    await press(/Lancha open/);
    expect(await screen.findByText('5,2 m')).toBeOnTheScreen();
    await press('Llamar');
    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:+541100000101'));
    await press(/ampliar foto 1 de 2/);
    await press('Foto siguiente');
    expect(screen.getByText('Foto 2 de 2')).toBeOnTheScreen();
    await press('Cerrar');

    standIn.reachable = true;
    await press(/Ver tienda/);
    expect(await screen.findByText('Perfil y reseñas')).toBeOnTheScreen();
    await goTo('Storefronts');
    expect(await screen.findByText('Brokers y comercios')).toBeOnTheScreen();
  });

  test.each([
    ['active', 'Activo', ['Pausar', 'Marcar como vendido']],
    ['paused', 'Pausado', ['Reactivar']],
    ['sold', 'Vendido', []],
    ['hidden', 'Oculto', []],
  ])('My listings labels a listing that is %s and offers its moves', async (status, label, moves) => {
    const user = aUser();
    const items = [{ ...part, status, sellerId: user.id, reportCount: 0 }];
    await openApp({ user, answers: { myListings: () => ({ items, nextCursor: null }) } });
    await goTo('MyListings');
    await press('Más acciones: Hélice');
    await screen.findByRole('button', { name: 'Eliminar' });

    const offered = ['Pausar', 'Reactivar', 'Marcar como vendido'].filter((move) => screen.queryByText(move));
    expect(offered).toEqual(moves);
    expect(screen.queryAllByText(label, { includeHiddenElements: true })).toHaveLength(status === 'active' ? 0 : 1);
  });

  test('Favourites shows what was sold, and a heart that the server never heard of is taken back', async () => {
    const sold = {
      id: 'f',
      targetType: 'listing',
      targetId: boat.id,
      createdAt: boat.createdAt,
      business: null,
      listing: { ...boat, status: 'sold' },
    };
    const standIn = await openApp({
      user: aUser(),
      listings: [part],
      answers: { myFavorites: () => ({ items: [sold], nextCursor: null }) },
    });
    await goTo('Favorites');
    expect(await screen.findByText('Vendido')).toBeOnTheScreen();

    await goTo('Listing', { id: part.id });
    await screen.findByRole('button', { name: 'Guardar en favoritos' });
    standIn.reachable = false;
    await press('Guardar en favoritos');
    expect(await screen.findByText(/No hay conexión/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Guardar en favoritos' })).toBeOnTheScreen();
  });
});

describe('photos on the phone', () => {
  /** Answers an upload with the size of the file that the request points at. */
  const uploadPhoto = () => ({ url: `/api/photos/${disk.files.get(sentFiles.mock.lastCall[1].uri)}` });
  let sentFiles;
  beforeEach(() => (sentFiles = jest.spyOn(FormData.prototype, 'append')));
  afterEach(() => sentFiles.mockRestore());

  test("a failed upload goes through after the cache is cleared and the app's folder moves", async () => {
    const standIn = await openApp({ user: aUser(), reachable: false, answers: { uploadPhoto } });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked('3024x4032', '800x600'));
    const photos = await pickPhotos({ max: 10 });
    await act(() => Promise.all(photos.map((photo) => expect(uploadedUrls([photo])).rejects.toThrow('offline'))));

    disk.clearCache();
    disk.moveApp();
    standIn.reachable = true;
    await act(async () => expect(await uploadedUrls(photos)).toEqual(['/api/photos/1200x1600', '/api/photos/800x600']));

    await releasePhotos(photos);
    expect(photoFiles()).toEqual([]);
  });

  test("the picker's full-size copies are deleted, also of photos that were not taken in", async () => {
    await openApp({ user: aUser() });
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked('3024x4032', '800x600'));

    await act(() => pickPhotos({ max: 1 }));

    expect([...disk.files.values()].filter((content) => /^\d+x\d+$/.test(content))).toEqual(['1200x1600']);
  });

  test('the draft and the picked photo come back after Android kills the app in the picker', async () => {
    await openApp({ user: aUser(), answers: { uploadPhoto } });
    await goTo('ListingEditor');
    fireEvent.changeText(await screen.findByLabelText('Título'), 'Gomón 3,6 m');
    ImagePicker.launchImageLibraryAsync.mockReturnValue(new Promise(() => {}));
    await press('Agregar fotos');

    await act(async () => navigator.goBack());
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(picked('800x600'));
    await goTo('ListingEditor');

    expect(await screen.findByRole('button', { name: 'Foto 1 de 1, Portada' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Gomón 3,6 m')).toBeOnTheScreen();
  });

  test("one account's photos are not sent as another, and are erased apart", async () => {
    const [first, second] = [aUser(), aUser()];
    ImagePicker.launchImageLibraryAsync.mockImplementation(async () => picked('800x600'));
    await openApp({ user: first });
    const photos = await pickPhotos({ max: 1 });
    screen.unmount();
    await openApp({ user: second, answers: { uploadPhoto } });
    await pickPhotos({ max: 1 });

    await expect(uploadedUrls(photos)).rejects.toThrow('sign_in_required');
    await erasePhotosOf(first.id);
    expect(photoFiles().map(([path]) => path)).toEqual([expect.stringContaining(second.id)]);
  });
});
