import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../store/session.store';
import { Notice } from '../ui/Badge';
import { PillSwitcher } from '../ui/PillSwitcher';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';

/** Signing in or up. It also stands in for any screen that needs an account, which then appears in its place. */
export function AccountEntry({ isNew = false }: { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [mode, setMode] = useState<'signIn' | 'signUp'>(isNew ? 'signUp' : 'signIn');
  const hasExpired = useUser() !== null;
  const options = [
    { value: 'signIn', label: t('account.haveAccount') },
    { value: 'signUp', label: t('account.newAccount') },
  ] as const;
  return (
    <Screen
      title={t(`account.${mode}`)}
      headerContent={<PillSwitcher label={t('tabs.Profile')} options={options} value={mode} onChange={setMode} />}
    >
      {hasExpired ? (
        <Notice tone="warning" message={t('errors.sign_in_required')} />
      ) : (
        <Text variant="detail">{t('account.invitation')}</Text>
      )}
      {mode === 'signIn' ? <SignInForm /> : <SignUpForm />}
    </Screen>
  );
}
