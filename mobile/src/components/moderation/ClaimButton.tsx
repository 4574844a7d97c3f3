import { claimInputSchema, MAX_REASON_LENGTH } from '@delta/shared/schemas/moderation';
import { MAX_PAGE_SIZE } from '@delta/shared/schemas/query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/useApi';
import { useForm } from '../../hooks/useForm';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { api } from '../../services/api';
import { useUser } from '../../store/session.store';
import { Form, SubmitButton } from '../form/Form';
import { TextField } from '../form/TextField';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** For a business that has no owner. While the user's claim waits, it says so instead. */
export function ClaimButton({ businessId }: { businessId: string }): ReactElement {
  const { t } = useTranslation();
  const asSignedIn = useSignedInAction();
  const [open, setOpen] = useState(false);
  const claims = useApi('myClaims', { query: { limit: MAX_PAGE_SIZE } }, { enabled: useUser() !== null });
  if (claims.data?.items.some((claim) => claim.businessId === businessId)) {
    return <Notice icon={Hourglass} message={t('moderation.claim.waiting')} />;
  }
  return (
    <>
      <Button
        tone="tinted"
        icon={BadgeCheck}
        label={t('moderation.claim.button')}
        onPress={() => asSignedIn(() => setOpen(true))}
      />
      {open && <ClaimSheet businessId={businessId} onClose={() => setOpen(false)} />}
    </>
  );
}

function ClaimSheet({ businessId, onClose }: { businessId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: claimInputSchema,
    draftName: `claim.${businessId}`,
    initialValues: { phone: '', message: '' },
    async onSubmit(body) {
      await api.claimBusiness({ params: { id: businessId }, body });
      onClose();
    },
  });
  return (
    <Sheet
      title={t('moderation.claim.button')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('moderation.claim.send')} />}
    >
      <Form form={form}>
        <Text variant="detail">{t('moderation.claim.explanation')}</Text>
        <TextField name="phone" kind="phone" label={t('moderation.claim.phone')} autoComplete="tel" />
        <TextField name="message" multiline maxLength={MAX_REASON_LENGTH} label={t('moderation.claim.message')} />
      </Form>
    </Sheet>
  );
}
