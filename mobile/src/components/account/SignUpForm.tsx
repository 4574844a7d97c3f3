import { signUpFormSchema } from '@delta/shared/schemas/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { signUp } from '../../services/account.service';
import { CheckboxField } from '../form/ChoiceField';
import { Form, SubmitButton } from '../form/Form';
import { TextField } from '../form/TextField';
import { NewPasswordField } from './NewPasswordField';
import { TermsField } from './TermsField';

export function SignUpForm(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const form = useForm({
    schema: signUpFormSchema,
    initialValues: { displayName: '', email: '', password: '', hasBusiness: false, acceptsTerms: false },
    toInput: (values) => ({ ...values, role: values.hasBusiness ? 'business' : 'boater', language }),
    onSubmit: (input, { idempotencyKey }) => signUp(input, idempotencyKey),
  });
  return (
    <Form form={form}>
      <TextField
        name="displayName"
        label={t('account.displayName')}
        hint={t('account.displayNameHint')}
        autoComplete="name"
      />
      <TextField name="email" kind="email" label={t('account.email')} autoComplete="email" />
      <NewPasswordField name="password" label={t('account.password')} />
      <CheckboxField name="hasBusiness" label={t('account.hasBusiness')} />
      <TermsField name="acceptsTerms" />
      <SubmitButton form={form} label={t('account.signUp')} />
    </Form>
  );
}
