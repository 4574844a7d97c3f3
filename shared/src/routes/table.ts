import { accountRoutes } from './account.routes';
import { businessRoutes } from './business.routes';
import { chartRoutes } from './chart.routes';
import { claimRoutes } from './claim.routes';
import { documentRoutes } from './document.routes';
import { emergencyRoutes } from './emergency.routes';
import { favoriteRoutes } from './favorite.routes';
import { fleetRoutes } from './fleet.routes';
import { listingRoutes } from './listing.routes';
import { moderationRoutes } from './moderation.routes';
import { photoRoutes } from './photo.routes';
import { privacyRoutes } from './privacy.routes';
import { reviewRoutes } from './review.routes';
import { searchRoutes } from './search.routes';
import { syncRoutes } from './sync.routes';
import { systemRoutes } from './system.routes';

/** The whole HTTP API. The server, the app's client, the OpenAPI document and the stand-in derive from it. */
export const routes = {
  ...businessRoutes,
  ...listingRoutes,
  ...searchRoutes,
  ...systemRoutes,
  ...accountRoutes,
  ...photoRoutes,
  ...syncRoutes,
  ...reviewRoutes,
  ...fleetRoutes,
  ...favoriteRoutes,
  ...moderationRoutes,
  ...claimRoutes,
  ...emergencyRoutes,
  ...documentRoutes,
  ...chartRoutes,
  ...privacyRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
