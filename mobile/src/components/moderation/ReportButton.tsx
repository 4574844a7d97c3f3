import { REPORT_REASONS, type ReportableType } from '@delta/shared/rules/moderation';
import { MAX_REASON_LENGTH, reportInputSchema } from '@delta/shared/schemas/moderation';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { api } from '../../services/api';
import { showToast } from '../../store/dialogs.store';
import { ChoiceField } from '../form/ChoiceField';
import { Form, SubmitButton } from '../form/Form';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface Props {
  targetType: ReportableType;
  targetId: string;
}

export function ReportButton({ targetType, targetId }: Props): ReactElement {
  const { t } = useTranslation();
  const asSignedIn = useSignedInAction();
  // Holds the id rather than a flag: a list may recycle this button for another item while the sheet is open.
  const [reportedId, setReportedId] = useState<string>();
  return (
    <>
      <Button
        compact
        tone="plain"
        icon={Flag}
        label={t('moderation.report.button')}
        spokenLabel={t(`moderation.report.title.${targetType}`)}
        onPress={() => asSignedIn(() => setReportedId(targetId))}
      />
      {reportedId && (
        <ReportSheet targetType={targetType} targetId={reportedId} onClose={() => setReportedId(undefined)} />
      )}
    </>
  );
}

function ReportSheet({ targetType, targetId, onClose }: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: reportInputSchema,
    draftName: `report.${targetType}.${targetId}`,
    initialValues: { targetType, targetId, reason: '', comment: '' },
    async onSubmit(body, { idempotencyKey }) {
      await api.createReport({ body }, { idempotencyKey });
      showToast(t('moderation.report.sent'));
      onClose();
    },
  });
  const options = REPORT_REASONS[targetType].map((value) => ({ value, label: t(`moderation.reasons.${value}`) }));
  return (
    <Sheet
      title={t(`moderation.report.title.${targetType}`)}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('moderation.report.send')} />}
    >
      <Form form={form}>
        <ChoiceField name="reason" label={t('moderation.report.reason')} options={options} />
        <TextField
          name="comment"
          multiline
          maxLength={MAX_REASON_LENGTH}
          label={t('moderation.report.comment')}
          hint={t('moderation.report.privacy')}
        />
      </Form>
    </Sheet>
  );
}
