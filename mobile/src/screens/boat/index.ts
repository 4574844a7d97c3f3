import type { ScreenTable } from '../../navigation/screenTable';

export type BoatParams = {
  MyBoat: undefined;
  BoatEditor: { id?: string } | undefined;
};

export const boatScreens: ScreenTable<BoatParams> = {};
