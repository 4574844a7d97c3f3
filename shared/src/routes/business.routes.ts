import * as z from 'zod';
import {
  businessDetailSchema,
  businessInputSchema,
  businessQuerySchema,
  businessSchema,
  catalogUpdateSchema,
  managedBusinessSchema,
  nearbySchema,
  ownerlessBusinessInputSchema,
  pointQuerySchema,
} from '../schemas/business';
import { idParams, noContent } from '../schemas/common';
import { patchOf } from '../schemas/fields';
import { pageOf, pageQuerySchema } from '../schemas/query';
import type { RouteTable } from './route';

export const businessRoutes = {
  listBusinesses: {
    method: 'GET',
    path: '/businesses',
    access: 'public',
    summary: 'Approved businesses, by rating or by distance from `lat`, `lng`.',
    query: businessQuerySchema,
    response: pageOf(businessSchema),
  },
  nearbyBusinesses: {
    method: 'GET',
    path: '/businesses/nearby',
    access: 'public',
    summary: 'Businesses within 2 km by category, with the nearest 20 of each.',
    query: pointQuerySchema,
    response: nearbySchema,
  },
  getBusiness: {
    method: 'GET',
    path: '/businesses/:id',
    access: 'public',
    summary: 'An approved business. Its owner and moderators see it in any state.',
    params: idParams,
    response: businessDetailSchema,
  },
  getCatalog: {
    method: 'GET',
    path: '/catalog',
    access: 'public',
    summary: 'Every approved business, or the changes and removals since a version.',
    query: z.object({ since: z.string().max(100).optional() }),
    response: catalogUpdateSchema,
  },
  createBusiness: {
    method: 'POST',
    path: '/businesses',
    access: 'user',
    summary: 'Registers a business, which waits for approval, and gives a boater the business role.',
    body: businessInputSchema,
    creates: true,
    response: managedBusinessSchema,
  },
  addOwnerlessBusiness: {
    method: 'POST',
    path: '/businesses/ownerless',
    access: 'moderator',
    summary: 'Adds an approved business that has no owner. It may lack contacts.',
    body: ownerlessBusinessInputSchema,
    creates: true,
    response: managedBusinessSchema,
  },
  updateBusiness: {
    method: 'PATCH',
    path: '/businesses/:id',
    access: 'user',
    summary: "Edits the caller's business. Moderators edit those with no owner.",
    params: idParams,
    body: patchOf(businessInputSchema.shape),
    response: managedBusinessSchema,
  },
  deleteBusiness: {
    method: 'DELETE',
    path: '/businesses/:id',
    access: 'user',
    summary: "Deletes the caller's business with its reviews and listings. A claimed place only loses its owner.",
    params: idParams,
    response: noContent,
  },
  myBusinesses: {
    method: 'GET',
    path: '/me/businesses',
    access: 'user',
    summary: "The caller's businesses in every state.",
    query: pageQuerySchema,
    response: pageOf(managedBusinessSchema),
  },
} as const satisfies RouteTable;
