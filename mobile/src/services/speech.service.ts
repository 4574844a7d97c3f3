import * as Speech from 'expo-speech';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { showToast } from '../store/dialogs.store';

// Android reads the whole tag as a language, so a region makes it fall back to the phone's own. iOS needs one.
const SPANISH = Platform.select({ ios: 'es-MX', default: 'es' });
const SLOWLY = 0.85;

let turn = 0;

/** Always in Spanish, since whoever answers the call speaks it. Replaces anything being said. */
export async function sayInSpanish(text: string): Promise<void> {
  const ownTurn = turn + 1;
  // Browsers report an interruption as an error too.
  const fail = (): void => void (ownTurn === turn && showToast(t('emergency.noVoice')));
  await stopSpeaking();
  if (Platform.OS === 'web' && !window.speechSynthesis) return fail();
  // iOS mutes the app's own audio session in silent mode.
  Speech.speak(text, { language: SPANISH, rate: SLOWLY, useApplicationAudioSession: false, onError: fail });
}

export async function stopSpeaking(): Promise<void> {
  turn += 1;
  await Promise.allSettled([Speech.stop()]);
}
