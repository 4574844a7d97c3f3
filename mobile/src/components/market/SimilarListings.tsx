import type { Listing } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSimilarListings } from '../../hooks/useListings';
import { Section } from '../ui/Section';
import { ListingTiles } from './ListingTiles';

export function SimilarListings({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const similar = useSimilarListings(listing);
  if (!similar.length) return null;
  return (
    <Section title={t('listing.similar')} accent="amber">
      <ListingTiles listings={similar} />
    </Section>
  );
}
