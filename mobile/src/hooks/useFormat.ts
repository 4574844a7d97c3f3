import { useTranslation } from 'react-i18next';
import { FORMATS, type Format } from '../i18n/format';

export function useFormat(): Format {
  return FORMATS[useTranslation().i18n.language === 'en' ? 'en' : 'es'];
}
