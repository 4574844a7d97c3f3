import type { Listing } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListingCard } from './ListingCard';
import { useListingColumns } from './useListingColumns';

/** A few listings in the Market's columns, inside a screen that scrolls. */
export function ListingTiles({ listings }: { listings: readonly Listing[] }): ReactElement {
  const width = `${Math.floor(10_000 / useListingColumns()) / 100}%` as const;
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {listings.map((listing) => (
        <View key={listing.id} className="p-1.5" style={{ width }}>
          <ListingCard listing={listing} />
        </View>
      ))}
    </View>
  );
}
