import { DAY_MS, deltaDay } from '@delta/shared/rules/deltaTime';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { aBusiness, aUser, boatInput } from '../../shared/test/factories';
import {
  changeDocument,
  eraseDocumentsOf,
  syncDocuments,
  waitingDocumentCount,
} from '../src/services/documents.service';
import { allDocuments } from '../src/store/documents.store';
import { privateFiles } from '../src/store/privateFiles';
import { goTo, openApp } from './support/openApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BOAT = { ...boatInput(), id: '7b0c6a0e-3c1f-4f0e-9d55-0a4f6f1b2c3d' };
async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Opens the app with no signal and adds a PDF, whose temporary copy is then gone. */
async function addLicenceOffline(user, answers) {
  const standIn = await openApp({ user, boats: [BOAT], answers });
  await goTo('MyBoat');
  await screen.findByText('La Garza');
  standIn.reachable = false;
  const picked = new File(Paths.cache, 'carnet.pdf');
  picked.write(new TextEncoder().encode('%PDF-1.4'));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: picked.uri, name: 'carnet.pdf', size: 8 }] });

  await press('Agregar documento');
  await press('Carnet náutico', 'radio');
  await press('Archivo');
  await screen.findByText('carnet.pdf');
  await press('Guardar');
  await screen.findByText('Sin sincronizar');
  expect(picked.exists).toBe(false);
  return standIn;
}

test("a PDF added with no signal opens in the phone's own viewer, and is erased with its account", async () => {
  const user = aUser();
  await addLicenceOffline(user);
  await press(/^Carnet náutico/);

  if (Platform.OS === 'android') {
    await press('Abrir PDF');
    const intent = expect.objectContaining({ type: 'application/pdf', flags: 1 });
    await waitFor(() => expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', intent));
  } else {
    expect((await screen.findByLabelText('Carnet náutico')).props.source.uri).toMatch(/^file:.*\/documents\/.*\.pdf$/);
  }

  expect(await privateFiles.keys()).toHaveLength(1);
  await eraseDocumentsOf(user.id);
  expect(await privateFiles.keys()).toEqual([]);
});

test('an expiry changed while the upload is on the wire is sent too', async () => {
  const expiresOn = deltaDay(Date.now() + 10 * DAY_MS);
  let stored;
  const standIn = await addLicenceOffline(aUser(), {
    listDocuments: () => ({ items: stored ? [stored] : [], nextCursor: null }),
    async addDocument() {
      const [sent] = allDocuments();
      await changeDocument(sent.id, { kind: 'licence', expiresOn });
      return (stored = { ...sent, fileUrl: '' });
    },
    updateDocument: ({ body }) => (stored = { ...stored, ...body }),
  });

  standIn.reachable = true;
  await act(syncDocuments);

  await waitFor(() => expect(waitingDocumentCount()).toBe(0));
  expect(stored.expiresOn).toBe(expiresOn);
  expect(standIn.requests.filter(({ name }) => name === 'addDocument')).toHaveLength(1);
  expect(screen.getByText('Por vencer')).toBeOnTheScreen();
});

test('an imported row with no pin offers its editor in place of approval', async () => {
  const business = aBusiness({
    name: 'Sin Pin',
    status: 'pending',
    lat: null,
    lng: null,
    ownerId: null,
    hasOwner: false,
    rejectionReason: null,
  });
  const item = { id: 'item', targetType: 'business', targetId: business.id, status: 'pending', business };
  const items = [{ ...item, actions: ['approve', 'reject', 'hide'], author: null, reportCount: 0, reports: [] }];
  await openApp({
    user: aUser({ role: 'moderator' }),
    answers: { moderationQueue: () => ({ items, nextCursor: null, total: 1 }), getBusiness: () => business },
  });
  await goTo('Moderation');

  await screen.findByRole('button', { name: 'Rechazar: Sin Pin' });
  expect(screen.queryByRole('button', { name: /^Aprobar/ })).toBeNull();
  await press('Ubicar en el mapa: Sin Pin');
  expect(await screen.findByDisplayValue('Sin Pin')).toBeOnTheScreen();
});
