import { t } from 'i18next';
import { RequestError } from '../services/RequestError';

/** The words for an error code, from the server or from a form's own check. */
export function codeText(code: string): string {
  return t(`errors.${code}` as 'errors.unknown', { defaultValue: t('errors.unknown') });
}

export function errorText(error: unknown): string {
  return codeText(error instanceof RequestError ? error.code : 'unknown');
}
