import { decisionSchema, MAX_REASON_LENGTH, type Decision } from '@delta/shared/schemas/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { Form, SubmitButton } from '../form/Form';
import { TextField } from '../form/TextField';
import { Sheet } from '../ui/Sheet';

interface Props {
  action: 'reject' | 'hide';
  itemId: string;
  name: string;
  onSubmit(decision: Decision): Promise<void>;
  onClose(): void;
}

/** Asks why, before an item is rejected or hidden. */
export function ReasonSheet({ action, itemId, name, onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: decisionSchema,
    draftName: `${action}.${itemId}`,
    initialValues: { action, reason: '' },
    async onSubmit(decision) {
      await onSubmit(decision);
      onClose();
    },
  });
  const label = t(`moderation.action.${action}`);
  return (
    <Sheet
      title={`${label}: ${name}`}
      onClose={onClose}
      footer={<SubmitButton destructive form={form} label={label} />}
    >
      <Form form={form}>
        <TextField
          name="reason"
          multiline
          maxLength={MAX_REASON_LENGTH}
          label={t(`moderation.reasonLabel.${action}`)}
          hint={t(`moderation.reasonHint.${action}`)}
        />
      </Form>
    </Sheet>
  );
}
