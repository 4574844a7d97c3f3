import { cutPercent } from '@delta/shared/rules/listings';
import type { Listing, ListingStatus } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../ui/Badge';

const STATUS_TONES: Record<ListingStatus, Tone> = {
  active: 'info',
  paused: 'warning',
  sold: 'neutral',
  hidden: 'danger',
};

function StatusBadge({ status }: { status: ListingStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`listingStatus.${status}`)} />;
}

/** What is notable about a listing: that it is off the Market, or else that its price fell. */
export function ListingBadge({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  if (listing.status !== 'active') return <StatusBadge status={listing.status} />;
  const percent = cutPercent(listing);
  return (
    listing.priceCut && <Badge tone="success" label={percent ? t('market.cutBy', { percent }) : t('market.cut')} />
  );
}
