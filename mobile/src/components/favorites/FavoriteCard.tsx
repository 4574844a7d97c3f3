import type { Favorite } from '@delta/shared/schemas/favorite';
import type { Listing } from '@delta/shared/schemas/listing';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { setFavorite } from '../../hooks/useFavorites';
import { errorText } from '../../i18n/errorText';
import { showToast } from '../../store/dialogs.store';
import { BusinessCard } from '../business/BusinessCard';
import { ListingRow } from '../market/ListingRow';
import { useCutLine } from '../market/ListingSummary';
import { IconButton } from '../ui/Button';
import { RowCard } from '../ui/Card';

export function FavoriteCard({ favorite }: { favorite: Favorite }): ReactElement {
  const { t } = useTranslation();
  const { targetType, targetId, business, listing } = favorite;
  const [remove] = useAction(async () => {
    const target = { targetType, targetId };
    await setFavorite(target, false);
    const undo = (): unknown => setFavorite(target, true).catch((error: unknown) => showToast(errorText(error)));
    showToast(
      t('favorites.removed'),
      listing?.status === 'active' ? { label: t('common.undo'), onPress: undo } : undefined,
    );
  });
  if (business) return <BusinessCard business={business} />;
  const heart = <IconButton icon={Heart} filled label={t('favorites.remove')} onPress={remove} />;
  if (listing) return <SavedListing listing={listing} heart={heart} />;
  return (
    <RowCard
      icon={EyeOff}
      accent="slate"
      title={t('favorites.unavailable')}
      subtitle={t('favorites.unavailableMessage')}
      trailing={heart}
    />
  );
}

function SavedListing({ listing, heart }: { listing: Listing; heart: ReactElement }): ReactElement {
  const isActive = listing.status === 'active';
  const cutLine = useCutLine(listing);
  return <ListingRow listing={listing} opens={isActive} detail={isActive ? cutLine : null} trailing={heart} />;
}
