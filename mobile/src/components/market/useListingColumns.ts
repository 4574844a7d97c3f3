import { useTextRoom } from '../ui/textRoom';

/** What a card needs for its price to stay on one line. */
const NARROWEST_COLUMN = 150;
const MOST_COLUMNS = 3;

export function useListingColumns(): number {
  return Math.max(1, Math.min(MOST_COLUMNS, Math.floor(useTextRoom() / NARROWEST_COLUMN)));
}
