import { DELETION_WORDS, deletionRequestSchema, type User } from '@delta/shared/schemas/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { deleteAccount } from '../../services/deletion.service';
import { deletionWaits } from '../../store/deletion.store';
import { Form, SubmitButton } from '../form/Form';
import { TextField } from '../form/TextField';
import { DeletionNotice } from './DeletionNotice';

export function DeletionForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const word = DELETION_WORDS[useFormat().language];
  const form = useForm({
    schema: deletionRequestSchema,
    initialValues: { confirmation: '' },
    onSubmit: ({ confirmation }) => deleteAccount(user.id, confirmation),
  });
  if (deletionWaits.useValue() && !form.formik.isSubmitting) return <DeletionNotice />;
  return (
    <Form form={form}>
      <TextField
        name="confirmation"
        label={t('deletion.typeWord', { word })}
        hint={t('deletion.whose', { email: user.email })}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <SubmitButton destructive form={form} label={t('deletion.confirm')} />
    </Form>
  );
}
