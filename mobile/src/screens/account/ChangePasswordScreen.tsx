import { passwordChangeSchema } from '@delta/shared/schemas/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { Form, SubmitButton } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { changePassword } from '../../services/account.service';
import { showToast } from '../../store/dialogs.store';

export default function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useForm({
    schema: passwordChangeSchema,
    initialValues: { currentPassword: '', newPassword: '' },
    async onSubmit(input) {
      await changePassword(input);
      showToast(t('password.changed'));
      goBack();
    },
  });
  return (
    <Screen title={t('password.change')} footer={<SubmitButton form={form} label={t('common.save')} />}>
      <Form form={form}>
        <TextField
          name="currentPassword"
          kind="password"
          label={t('password.current')}
          autoComplete="current-password"
        />
        <NewPasswordField name="newPassword" label={t('password.new')} />
        <Text variant="detail">{t('password.signsOutOthers')}</Text>
      </Form>
    </Screen>
  );
}
