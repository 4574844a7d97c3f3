import { signInSchema } from '@delta/shared/schemas/account';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { signIn } from '../../services/account.service';
import { useUser } from '../../store/session.store';
import { Form, SubmitButton } from '../form/Form';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const email = useUser()?.email ?? '';
  const form = useForm({ schema: signInSchema, initialValues: { email, password: '' }, onSubmit: signIn });
  return (
    <Form form={form}>
      <TextField name="email" kind="email" label={t('account.email')} autoComplete="email" />
      <TextField
        name="password"
        kind="password"
        label={t('account.password')}
        autoComplete="current-password"
        onSubmitEditing={form.formik.submitForm}
      />
      <SubmitButton form={form} label={t('account.signIn')} />
      <Button tone="plain" label={t('password.forgot')} onPress={() => navigate('ResetPassword')} />
    </Form>
  );
}
