export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const PHOTO_LONGEST_SIDE = 1600;
export const CARD_PHOTO_LONGEST_SIDE = 480;

export type PhotoSize = 'full' | 'card';
