import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import { FORMATS, type Format } from '../i18n/format';

function watchLanguage(onChange: () => void): () => void {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

const currentFormat = (): Format => FORMATS[i18next.language === 'en' ? 'en' : 'es'];

/** Not through `useTranslation`, which copies the whole i18next instance for each component that mounts. */
export function useFormat(): Format {
  return useSyncExternalStore(watchLanguage, currentFormat);
}
