import { userChangesSchema, type User } from '@delta/shared/schemas/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { changeName } from '../../services/account.service';
import { showToast } from '../../store/dialogs.store';
import { Form, SubmitButton } from '../form/Form';
import { TextField } from '../form/TextField';
import { Sheet } from '../ui/Sheet';

export function NameSheet({ user, onClose }: { user: User; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: userChangesSchema,
    initialValues: { displayName: user.displayName },
    async onSubmit({ displayName }) {
      await changeName(displayName);
      showToast(t('profile.nameChanged'));
      onClose();
    },
  });
  return (
    <Sheet
      title={t('profile.changeName')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Form form={form}>
        <TextField
          name="displayName"
          label={t('account.displayName')}
          hint={t('account.displayNameHint')}
          autoComplete="name"
          onSubmitEditing={form.formik.submitForm}
        />
      </Form>
    </Sheet>
  );
}
