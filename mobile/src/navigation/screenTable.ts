import type { Access } from '@delta/shared/routes/route';
import type { ComponentType } from 'react';

/** What a screen receives. Params come from links too, so they are all strings. */
export interface ScreenProps<Params = undefined> {
  route: { params: Params };
}

export interface ScreenEntry<Params> {
  path: string;
  /** For a guest, the sign-in form takes the place of a screen that is not public. */
  access: Access;
  /** Wrap it in `lazyScreen` unless the first screen needs it. */
  component: ComponentType<ScreenProps<Params>>;
  /** Drawn before the session has been read from the device. */
  waitsForNothing?: true;
}

export type ScreenTable<ParamList> = { [Name in keyof ParamList]: ScreenEntry<ParamList[Name]> };
