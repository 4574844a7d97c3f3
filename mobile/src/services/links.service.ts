import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { t } from 'i18next';
import { Platform, Share } from 'react-native';
import { showToast } from '../store/dialogs.store';
import { serverConfig } from '../store/serverConfig.store';
import { SERVER_URL } from './serverAddress';

/** Resolves to false when no app took the link. It tries rather than asks: Android's `canOpenURL` denies links that work. */
export async function openLink(url: string): Promise<boolean> {
  if (Platform.OS !== 'web')
    return Linking.openURL(url).then(
      () => true,
      () => wasCalledOff(url),
    );
  const isPage = url.startsWith('http');
  window.open(url, isPage ? '_blank' : '_self', 'noopener');
  // A browser never says whether an app answered. One without a touch screen seldom has a dialler.
  return isPage || navigator.maxTouchPoints > 0;
}

/** iOS asks before it dials, and can report "Cancel" just as it reports having no dialler. */
async function wasCalledOff(url: string): Promise<boolean> {
  return Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url).catch(() => false);
}

export async function copyText(text: string): Promise<void> {
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  showToast(t(copied ? 'common.copied' : 'common.copyFailed'));
}

/** Opens the share sheet, or copies where there is none. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message }).catch((error: Error) => (error.name === 'AbortError' ? undefined : copyText(message)));
}

/** The address at which anyone can open one of the app's screens in a browser. */
export function webAddress(path: string): string {
  return (serverConfig.get().publicUrl ?? (SERVER_URL || window.location.origin)) + path;
}
