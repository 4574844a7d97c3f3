import type { Listing } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSimilarListings } from '../../hooks/useListings';
import { Section } from '../ui/Section';
import { ListingCard } from './ListingCard';

export function SimilarListings({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const similar = useSimilarListings(listing);
  if (!similar.length) return null;
  return (
    <Section title={t('listing.similar')} accent="amber">
      <View className="-m-1.5 flex-row flex-wrap">
        {similar.map((other) => (
          <View key={other.id} className="w-1/2 p-1.5">
            <ListingCard listing={other} />
          </View>
        ))}
      </View>
    </Section>
  );
}
