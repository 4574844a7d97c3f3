import type { BusinessDetail } from '@delta/shared/schemas/business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Badge';

/** Says why a business is not public, and what happens next. */
export function StatusNotice({ business }: { business: BusinessDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { status, lat } = business;
  if (status === 'approved') return null;
  const reason = status === 'rejected' && 'rejectionReason' in business && business.rejectionReason;
  const lines = [
    t(lat === null ? 'business.needsPin' : `business.status.${status}`),
    reason && t('business.reason', { reason }),
  ];
  return <Notice tone={status === 'pending' ? 'warning' : 'danger'} message={lines.filter(Boolean).join('\n')} />;
}
