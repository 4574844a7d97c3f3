import type { documentRoutes } from '@delta/shared/routes/document.routes';
import type { Handlers } from './handlers';

export const documentHandlers: Handlers<typeof documentRoutes> = {};
