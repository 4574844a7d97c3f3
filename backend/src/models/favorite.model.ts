import { defineModel } from './defineModel';

export interface FavoriteRecord {
  _id: string;
  userId: string;
  targetType: 'business' | 'listing';
  targetId: string;
  createdAt: string;
}

export const FavoriteModel = defineModel<FavoriteRecord>(
  'favorites',
  [{ userId: 1, targetType: 1, targetId: 1 }, { unique: true }],
  [{ targetId: 1 }],
);
