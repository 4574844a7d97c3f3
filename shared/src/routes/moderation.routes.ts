import * as z from 'zod';
import {
  decisionSchema,
  hiddenQuerySchema,
  logEntrySchema,
  moderationPageSchema,
  outcomeSchema,
  queueQuerySchema,
  reportInputSchema,
  reportSchema,
  targetSchema,
} from '../schemas/moderation';
import { pageOf, pageQuerySchema } from '../schemas/query';
import type { RouteTable } from './route';

export const moderationRoutes = {
  createReport: {
    method: 'POST',
    path: '/reports',
    access: 'user',
    summary: "Reports someone else's listing, review, reply or business, once per user. Three reports hide a listing.",
    body: reportInputSchema,
    creates: true,
    response: reportSchema,
  },
  moderationQueue: {
    method: 'GET',
    path: '/moderation/queue',
    access: 'moderator',
    summary: 'What waits for a moderator: reported items, claims, new businesses, then imported ones; oldest first.',
    query: queueQuerySchema,
    response: moderationPageSchema,
  },
  hiddenItems: {
    method: 'GET',
    path: '/moderation/hidden',
    access: 'moderator',
    summary: 'Hidden businesses, listings, reviews and replies, newest first, narrowed by the words in `q`.',
    query: hiddenQuerySchema,
    response: moderationPageSchema,
  },
  moderationLog: {
    method: 'GET',
    path: '/moderation/log',
    access: 'moderator',
    summary: 'Who did what, latest first.',
    query: pageQuerySchema,
    response: pageOf(logEntrySchema),
  },
  moderate: {
    method: 'POST',
    path: '/moderation/:targetType/:id',
    access: 'moderator',
    summary: 'Approves, rejects with a reason, hides or restores an item, or dismisses its reports.',
    params: z.object({ targetType: targetSchema.shape.targetType, id: z.string() }),
    body: decisionSchema,
    response: outcomeSchema,
  },
} as const satisfies RouteTable;
