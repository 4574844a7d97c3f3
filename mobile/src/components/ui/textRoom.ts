import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../../theme/tokens';
import { useTextScale } from './textScale';

const CRAMPED_BELOW = 300;

/** The width of a screen that would hold as many words to the line at the usual text size. */
export function useTextRoom(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH) / useTextScale();
}

/**
 * Whether text is so large that it needs the whole line: ornaments go, and what stood side by side is stacked.
 * `taken` is the width of whatever must stay on the line.
 */
export function useIsCramped(taken = 0): boolean {
  return useTextRoom() - taken < CRAMPED_BELOW;
}
