import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../form/TextField';

export function NewPasswordField({ name, label }: { name: string; label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField name={name} kind="password" label={label} hint={t('account.passwordHint')} autoComplete="new-password" />
  );
}
