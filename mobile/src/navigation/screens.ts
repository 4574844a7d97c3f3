import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountScreens, type AccountParams } from '../screens/account';
import { boatScreens, type BoatParams } from '../screens/boat';
import { directoryScreens, type DirectoryParams } from '../screens/directory';
import { emergencyScreens, type EmergencyParams } from '../screens/emergency';
import { homeScreens, type HomeParams } from '../screens/home';
import { marketScreens, type MarketParams } from '../screens/market';
import { moderationScreens, type ModerationParams } from '../screens/moderation';
import { placesScreens, type PlacesParams } from '../screens/places';
import { profileScreens, type ProfileParams } from '../screens/profile';
import { tripsScreens, type TripsParams } from '../screens/trips';
import type { ScreenEntry } from './screenTable';

type AllParams = AccountParams &
  BoatParams &
  DirectoryParams &
  EmergencyParams &
  HomeParams &
  MarketParams &
  ModerationParams &
  PlacesParams &
  ProfileParams &
  TripsParams;

export const TAB_NAMES = ['Home', 'Directory', 'Market', 'Trips', 'Profile'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabParams = Pick<AllParams, TabName>;
export type StackParams = Omit<AllParams, TabName> & { Tabs: NavigatorScreenParams<TabParams> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

/** Every screen, with its link and who may open it. */
export const SCREENS = {
  ...accountScreens,
  ...boatScreens,
  ...directoryScreens,
  ...emergencyScreens,
  ...homeScreens,
  ...marketScreens,
  ...moderationScreens,
  ...placesScreens,
  ...profileScreens,
  ...tripsScreens,
} as Record<keyof AllParams, ScreenEntry<never>>;

export const STACK_NAMES = Object.keys(SCREENS).filter((name) => !TAB_NAMES.some((tab) => tab === name)) as Exclude<
  keyof AllParams,
  TabName
>[];
