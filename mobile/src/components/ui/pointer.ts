import { Platform } from 'react-native';

/** A mouse cannot swipe, so what scrolls sideways must show it a scroll bar. */
export const HAS_MOUSE = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;
