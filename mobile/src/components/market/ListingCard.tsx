import type { Listing } from '@delta/shared/schemas/listing';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { listingLook } from '../../theme/listingLooks';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ListingBadge } from './ListingBadge';

/** A longer price, such as a boat's in pesos, needs smaller type to stay on one line. */
const SHORT_PRICE_LENGTH = 11;

/** Fills the width it is given: half a row in the Market. */
export function ListingCard({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, title, price, currency, condition, year, sellerType, createdAt } = listing;
  const priceText = format.money(price, currency);
  return (
    <Touchable
      onPress={() => navigation.navigate('Listing', { id })}
      className="grow overflow-hidden rounded-panel bg-card"
    >
      <Photo url={listing.photoUrls[0]} {...listingLook(listing)} className="aspect-[4/3] w-full" />
      <View className="gap-0.5 p-3">
        <Text variant={priceText.length > SHORT_PRICE_LENGTH ? 'label' : 'heading'}>{priceText}</Text>
        <Text numberOfLines={2} className="text-sm">
          {title}
        </Text>
        <Text variant="caption">
          {dotted(
            t(`condition.${condition}`),
            year ?? (sellerType !== 'private' && t(`sellerType.${sellerType}`)),
            format.date(createdAt),
          )}
        </Text>
      </View>
      <View className="absolute inset-x-2 top-2">
        <ListingBadge listing={listing} />
      </View>
    </Touchable>
  );
}
