import type { moderationRoutes } from '@delta/shared/routes/moderation.routes';
import { moderate } from '../services/moderation.service';
import { readLog } from '../services/moderationLog.service';
import { hiddenItems, waitingItems } from '../services/moderationQueue.service';
import { fileReport } from '../services/report.service';
import type { Handlers } from './handlers';

export const moderationHandlers: Handlers<typeof moderationRoutes> = {
  createReport: ({ user, body, requestKey }) => fileReport(user.id, body, requestKey),
  moderationQueue: ({ query }) => waitingItems(query),
  hiddenItems: ({ query }) => hiddenItems(query),
  moderationLog: ({ query }) => readLog(query),
  moderate: ({ user, params, body }) => moderate(user.id, { targetType: params.targetType, targetId: params.id }, body),
};
