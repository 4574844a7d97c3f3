import { EMERGENCY_KINDS, emergencyContactInputSchema, type EmergencyContact } from '@delta/shared/schemas/emergency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { api } from '../../services/api';
import { askToConfirm } from '../../store/dialogs.store';
import { CheckboxField, ChoiceField } from '../form/ChoiceField';
import { Form, SubmitButton } from '../form/Form';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

/** A moderator's form for one contact. Without `contact`, it adds one. */
export function ContactEditor({ contact, onClose }: { contact?: EmergencyContact; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [initialValues] = useState(() => ({
    label: contact?.label ?? '',
    labelEn: contact?.labelEn ?? '',
    note: contact?.note ?? '',
    noteEn: contact?.noteEn ?? '',
    kind: contact?.kind ?? 'assistance',
    phone: contact?.phone ?? '',
    active: contact?.active ?? true,
  }));
  const form = useForm({
    schema: emergencyContactInputSchema,
    initialValues,
    draftName: `emergency-contact.${contact?.id ?? 'new'}`,
    async onSubmit(body, { idempotencyKey }) {
      // The key is the same on a retry, so as an id it cannot add the contact twice.
      await api.putEmergencyContact({ params: { id: contact?.id ?? idempotencyKey }, body });
      onClose();
    },
  });
  const [remove, isRemoving] = useAction(async ({ id, label }: EmergencyContact) => {
    const question = { title: t('contacts.removeQuestion', { name: label }), message: t('contacts.removeMessage') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await api.deleteEmergencyContact({ params: { id } });
    onClose();
  });
  return (
    <Sheet
      title={t(contact ? 'contacts.edit' : 'contacts.add')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Form form={form}>
        <ChoiceField
          name="kind"
          label={t('contacts.kindLabel')}
          options={EMERGENCY_KINDS.map((value) => ({ value, label: t(`contacts.kind.${value}`) }))}
        />
        <TextField name="phone" kind="phone" label={t('emergency.phone')} hint={t('contacts.confirmFirst')} />
        <TextField name="label" label={t('contacts.label')} />
        <TextField name="labelEn" label={t('contacts.labelEn')} />
        <TextField name="note" label={t('contacts.note')} />
        <TextField name="noteEn" label={t('contacts.noteEn')} />
        <CheckboxField name="active" label={t('contacts.active')} />
      </Form>
      {contact && (
        <Button tone="destructive" label={t('contacts.remove')} busy={isRemoving} onPress={() => remove(contact)} />
      )}
    </Sheet>
  );
}
