import type { Routes } from '@delta/shared/routes/table';
import type { Handlers } from './handlers';
import { accountHandlers } from './account.routes';
import { businessHandlers } from './business.routes';
import { chartHandlers } from './chart.routes';
import { claimHandlers } from './claim.routes';
import { documentHandlers } from './document.routes';
import { emergencyHandlers } from './emergency.routes';
import { favoriteHandlers } from './favorite.routes';
import { fleetHandlers } from './fleet.routes';
import { listingHandlers } from './listing.routes';
import { moderationHandlers } from './moderation.routes';
import { photoHandlers } from './photo.routes';
import { privacyHandlers } from './privacy.routes';
import { reviewHandlers } from './review.routes';
import { searchHandlers } from './search.routes';
import { syncHandlers } from './sync.routes';
import { systemHandlers } from './system.routes';

export const handlers: Handlers<Routes> = {
  ...accountHandlers,
  ...businessHandlers,
  ...chartHandlers,
  ...claimHandlers,
  ...documentHandlers,
  ...emergencyHandlers,
  ...favoriteHandlers,
  ...fleetHandlers,
  ...listingHandlers,
  ...moderationHandlers,
  ...photoHandlers,
  ...privacyHandlers,
  ...reviewHandlers,
  ...searchHandlers,
  ...syncHandlers,
  ...systemHandlers,
};
