import type { ScreenTable } from '../../navigation/screenTable';

export type DirectoryParams = {
  Directory: { category?: string } | undefined;
  Business: { id: string };
  BusinessEditor: { id?: string; ownerless?: 'true' } | undefined;
  ReviewForm: { businessId: string };
  Rentals: undefined;
  MyBusinesses: undefined;
  MyReviews: undefined;
};

export const directoryScreens: ScreenTable<DirectoryParams> = {};
