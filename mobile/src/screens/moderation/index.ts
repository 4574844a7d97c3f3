import type { ScreenTable } from '../../navigation/screenTable';

export type ModerationParams = {
  Moderation: undefined;
};

export const moderationScreens: ScreenTable<ModerationParams> = {};
