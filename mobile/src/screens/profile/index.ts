import type { ScreenTable } from '../../navigation/screenTable';

export type ProfileParams = {
  Profile: undefined;
};

export const profileScreens: ScreenTable<ProfileParams> = {};
