import { needsConfirming } from '@delta/shared/rules/listings';
import type { Listing } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { api } from '../../services/api';
import { useCatalog } from '../../store/catalog.store';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';

/** Tells a seller that an active listing waits for its business, or asks whether an old one is still for sale. */
export function SellerNotice({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const { id, title, status, businessId } = listing;
  const isOld = needsConfirming(listing, useNow());
  const waitsForBusiness = useCatalog(({ version, businesses }) =>
    Boolean(version && businessId && !businesses.get(businessId)),
  );
  const [confirm, busy] = useAction(() => api.confirmListing({ params: { id } }));
  if (status === 'active' && waitsForBusiness)
    return <Notice tone="warning" message={t('listing.whyNotShown.business')} />;
  if (!isOld) return null;
  const label = t('myListings.stillIs');
  return (
    <Notice tone="warning" message={t('myListings.stillForSale')}>
      <Button
        compact
        label={label}
        spokenLabel={t('myListings.about', { action: label, title })}
        busy={busy}
        onPress={confirm}
      />
    </Notice>
  );
}
