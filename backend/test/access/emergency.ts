import { randomUUID } from 'node:crypto';

const newContact = () => [
  `/emergency-contacts/${randomUUID()}`,
  { label: 'Remolque de prueba', kind: 'assistance', phone: '1100000102' },
];

export default {
  listEmergencyContacts: { expected: [200, 200, 200, 200] },
  putEmergencyContact: { expected: [401, 403, 403, 200], request: newContact },
  deleteEmergencyContact: {
    expected: [401, 403, 403, 204],
    async request({ moderator }) {
      const [path, body] = newContact();
      await moderator.put(path, body);
      return [path];
    },
  },
  orderEmergencyContacts: { expected: [401, 403, 403, 204], request: () => ['/emergency-contacts/order', { ids: [] }] },
};
