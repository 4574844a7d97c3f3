import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session-token';

export const readToken = (): Promise<string | null> => AsyncStorage.getItem(KEY);

export const writeToken = (token: string | null): Promise<void> =>
  token ? AsyncStorage.setItem(KEY, token) : AsyncStorage.removeItem(KEY);
