import { passwordResetSchema, resetRequestSchema } from '@delta/shared/schemas/account';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../components/account/Menu';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { OperatorRow } from '../../components/account/OperatorRow';
import { Form, SubmitButton } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { resetPassword } from '../../services/account.service';
import { api } from '../../services/api';
import { showToast } from '../../store/dialogs.store';
import { serverConfig } from '../../store/serverConfig.store';

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { sendsMail, contactEmail } = serverConfig.useValue();
  const [mailedTo, setMailedTo] = useState<string>();
  const form = useForm({
    schema: passwordResetSchema,
    initialValues: { email: '', code: '', newPassword: '' },
    async onSubmit(input) {
      await resetPassword(input);
      showToast(t('password.changed'));
      goBack();
    },
  });
  const [askForCode, isAsking] = useAction(async () => {
    const body = resetRequestSchema.safeParse(form.formik.values).data;
    if (!body) return form.formik.setFieldTouched('email');
    await api.requestReset({ body });
    setMailedTo(body.email);
  });
  return (
    <Screen title={t('password.reset')} footer={<SubmitButton form={form} label={t('password.saveAndEnter')} />}>
      <Notice message={t(sendsMail ? 'password.byMail' : 'password.byOperator')} />
      {!sendsMail && contactEmail && (
        <Menu>
          <OperatorRow address={contactEmail} />
        </Menu>
      )}
      <Form form={form}>
        <TextField name="email" kind="email" label={t('account.email')} autoComplete="email" />
        {sendsMail && <Button tone="tinted" label={t('password.mailCode')} busy={isAsking} onPress={askForCode} />}
        {mailedTo && <Notice tone="success" icon={MailCheck} message={t('password.mailed', { email: mailedTo })} />}
        <TextField
          name="code"
          label={t('password.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="one-time-code"
        />
        <NewPasswordField name="newPassword" label={t('password.new')} />
      </Form>
    </Screen>
  );
}
