import { lazy } from 'react';
import type { ScreenTable } from '../../navigation/screenTable';

export type ModerationParams = {
  Moderation: undefined;
};

export const moderationScreens: ScreenTable<ModerationParams> = {
  Moderation: { path: 'moderation', access: 'moderator', component: lazy(() => import('./ModerationScreen')) },
};
