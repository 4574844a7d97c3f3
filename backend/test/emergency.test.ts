import { CONFIRMED_CONTACTS } from '@delta/shared/rules/emergency';
import { beforeEach, expect, test } from 'vitest';
import { inTransaction } from '../src/database/transaction';
import { EmergencyContactModel } from '../src/models/emergencyContact.model';
import { LogEntryModel } from '../src/models/logEntry.model';
import { addConfirmedContacts } from '../src/services/emergency.service';
import { setUpDatabase } from '../src/services/setup.service';
import { testServer } from './support/server';

const server = testServer();
const [COAST_GUARD] = CONFIRMED_CONTACTS;
const TOWING = { label: 'Remolque de prueba', labelEn: 'Test towing', kind: 'assistance', phone: '11 0000-0102' };
const STATION = { label: 'Destacamento de prueba', kind: 'coast_guard', phone: '1100000103' };

const phones = async (caller = server.guest, query = '') =>
  (await caller.get(`/emergency-contacts${query}`)).items.map((contact) => contact.phone);
const refusal = ({ status, body }) => [status, body.error?.code];

let moderator;
beforeEach(async () => {
  moderator = await server.newModerator();
  return async () => {
    await EmergencyContactModel.deleteMany({});
    await inTransaction(addConfirmedContacts);
  };
});

test('a new database has the confirmed numbers, and one that was removed stays removed', async () => {
  expect(await phones()).toEqual(['106', '911', '107', '100', '103']);

  await moderator.delete('/emergency-contacts/number-103');
  await setUpDatabase();

  expect(await phones()).toEqual(['106', '911', '107', '100']);
});

test('a new contact goes last of its kind, and the coast guard stays first in any order', async () => {
  await moderator.put('/emergency-contacts/towing', TOWING);
  await moderator.put('/emergency-contacts/station', STATION);
  expect(await phones()).toEqual(['106', '1100000103', '911', '107', '100', '103', '1100000102']);

  await moderator.post('/emergency-contacts/order', { ids: ['towing', 'gone', 'station'] });
  await moderator.put('/emergency-contacts/towing', { ...TOWING, label: 'Otro nombre' });

  expect(await phones()).toEqual(['1100000103', '106', '1100000102', '911', '107', '100', '103']);
});

test('only moderators see a deactivated contact', async () => {
  await moderator.put('/emergency-contacts/towing', { ...TOWING, active: false });

  expect(await phones()).not.toContain('1100000102');
  expect(await phones(moderator, '?includeInactive=true')).toContain('1100000102');
  const path = '/emergency-contacts?includeInactive=true';
  expect((await server.guest.send('GET', path)).status).toBe(401);
  expect((await (await server.newUser()).send('GET', path)).status).toBe(403);
});

test.each([
  ['deleted', 'DELETE', undefined],
  ['deactivated', 'PUT', { ...COAST_GUARD, active: false }],
  ['made another kind', 'PUT', { ...COAST_GUARD, kind: 'assistance' }],
])('the last active coast guard contact cannot be %s', async (_, method, body) => {
  await moderator.put('/emergency-contacts/station', { ...STATION, active: false });
  const reply = await moderator.send(method, `/emergency-contacts/${COAST_GUARD.id}`, body);
  expect(refusal(reply)).toEqual([409, 'last_coast_guard']);
  expect((await phones())[0]).toBe('106');
});

test('of the last two coast guard contacts deleted at once, one stays', async () => {
  await moderator.put('/emergency-contacts/station', STATION);
  const replies = await Promise.all(
    ['station', COAST_GUARD.id].map((id) => moderator.send('DELETE', `/emergency-contacts/${id}`)),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([204, 409]);
});

test('a number that cannot be dialled is refused', async () => {
  const reply = await moderator.send('PUT', '/emergency-contacts/towing', { ...TOWING, phone: '12' });
  expect([reply.status, reply.body.error.fields]).toEqual([422, { phone: 'invalid_phone' }]);
});

test('the list never outgrows one page, and smaller pages add up to it', async () => {
  for (let index = 0; index < 15; index++) await moderator.put(`/emergency-contacts/extra-${index}`, TOWING);
  expect(refusal(await moderator.send('PUT', '/emergency-contacts/more', TOWING))).toEqual([409, 'too_many_contacts']);

  const whole = await server.guest.get('/emergency-contacts');
  const first = await server.guest.get('/emergency-contacts?limit=12');
  const second = await server.guest.get(`/emergency-contacts?cursor=${first.nextCursor}`);
  expect([whole.items.length, whole.nextCursor]).toEqual([20, null]);
  expect([...first.items, ...second.items]).toEqual(whole.items);
});

test('each change is logged with its author and what it replaced', async () => {
  await moderator.put('/emergency-contacts/towing', TOWING);
  await moderator.put('/emergency-contacts/towing', { ...TOWING, phone: '1100000104' });
  await moderator.post('/emergency-contacts/order', { ids: ['towing'] });
  await moderator.delete('/emergency-contacts/towing');

  const entries = await LogEntryModel.find({ actorId: moderator.user.id, targetId: 'towing' }).sort('_id').lean();
  expect(entries.map((entry) => entry.action)).toEqual(['add', 'edit', 'order', 'delete']);
  expect(entries[1].details).toEqual({ phone: '1100000104', phoneWas: '1100000102' });
});
