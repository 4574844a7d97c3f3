import type { moderationRoutes } from '@delta/shared/routes/moderation.routes';
import type { Handlers } from './handlers';

export const moderationHandlers: Handlers<typeof moderationRoutes> = {};
