import { lazyScreen } from '../../navigation/lazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type ModerationParams = {
  Moderation: undefined;
};

export const moderationScreens: ScreenTable<ModerationParams> = {
  Moderation: { path: 'moderation', access: 'moderator', component: lazyScreen(() => import('./ModerationScreen')) },
};
