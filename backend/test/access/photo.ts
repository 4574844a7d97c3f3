import { multipart } from '../support/client';
import { jpegBytes } from '../support/images';

export default {
  uploadPhoto: { expected: [401, 201, 201, 201], request: async () => ['/photos', multipart(await jpegBytes())] },
  getPhoto: {
    expected: [404, 200, 404, 404],
    request: async ({ owner }) => [
      (await owner.post('/photos', multipart(await jpegBytes(), { private: 'true' }))).url,
    ],
  },
};
