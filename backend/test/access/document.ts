import { multipart } from '../support/client';
import { newBoat, PDF } from '../support/documents';

const upload = async ({ owner }) => [
  `/boats/${(await newBoat(owner)).id}/documents`,
  multipart(PDF, { kind: 'licence' }),
];
const ownersPath = async ({ owner }) => `/documents/${(await owner.post(...(await upload({ owner })))).id}`;

export default {
  listDocuments: { expected: [401, 200, 200, 200] },
  addDocument: { expected: [401, 201, 404, 404], request: upload },
  getDocumentFile: { expected: [401, 200, 404, 404], request: async (people) => [`${await ownersPath(people)}/file`] },
  updateDocument: {
    expected: [401, 200, 404, 404],
    request: async (people) => [await ownersPath(people), { expiresOn: '2030-01-15' }],
  },
  deleteDocument: { expected: [401, 204, 404, 404], request: async (people) => [await ownersPath(people)] },
};
