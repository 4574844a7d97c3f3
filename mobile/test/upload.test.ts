import { Networking } from 'react-native';
import { aUser } from '../../shared/test/factories';

// The other tests answer in place of axios's adapter. Here it runs, over React Native's own request and form.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
const { api } = require('../src/services/api');
const { sessionLoaded, setSession } = require('../src/store/session.store');

test('an upload reaches the native layer as parts that name the file, with no type that would spoil them', async () => {
  await sessionLoaded;
  await setSession({ user: aUser(), token: 'token' });
  const file = { uri: 'file:///documents/photos/a.jpg', name: 'photo.jpg', type: 'image/jpeg' };
  const cancel = new AbortController();
  const handedOver = new Promise((resolve) =>
    jest.spyOn(Networking, 'sendRequest').mockImplementation((...args) => resolve(args)),
  );

  const upload = api.uploadPhoto({ body: { private: true } }, { file, signal: cancel.signal });
  const [method, , url, headers, form] = await handedOver;

  expect(`${method} ${url}`).toMatch(/^POST http.*\/api\/photos$/);
  expect(headers.authorization).toBe('Bearer token');
  // Android refuses parts under any other type, and both systems add the boundary themselves.
  expect(headers['content-type'] ?? 'multipart/form-data').toBe('multipart/form-data');
  expect(form.getParts()).toMatchObject([
    { fieldName: 'private', string: 'true' },
    { fieldName: 'file', uri: file.uri, headers: { 'content-type': 'image/jpeg' } },
  ]);
  cancel.abort();
  await expect(upload).rejects.toThrow('offline');
});
