import { Platform } from 'react-native';

/** The web app is served by its own server; a phone build is told where that is. */
export const SERVER_URL: string =
  Platform.OS === 'web' && !__DEV__
    ? ''
    : (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/+$/, '');
