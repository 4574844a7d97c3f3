import * as z from 'zod';
import { idParams } from '../schemas/common';
import { queryFlag } from '../schemas/query';
import type { RouteTable } from './route';

export const photoRoutes = {
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    access: 'user',
    summary: 'Stores a photo upright, without metadata and at most 1600 px long.',
    upload: true,
    body: z.object({ private: queryFlag.default(false) }),
    creates: true,
    response: z.object({ url: z.string() }),
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id',
    access: 'public',
    summary: "A photo, or its small version. A private one, such as a boat's, goes only to its owner.",
    params: idParams,
    query: z.object({ size: z.enum(['full', 'card']).default('full') }),
    response: 'file',
  },
} as const satisfies RouteTable;
