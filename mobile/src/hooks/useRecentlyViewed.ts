import type { Business } from '@delta/shared/schemas/business';
import type { Listing } from '@delta/shared/schemas/listing';
import { useEffect, useEffectEvent } from 'react';
import { useCatalog } from '../store/catalog.store';
import { rememberVisit, visits, type Visit } from '../store/visits.store';

type Viewed =
  | { type: 'business'; business: Pick<Business, 'id' | 'name' | 'category'> }
  | { type: 'listing'; listing: Pick<Listing, 'id' | 'title'> };

/** Puts the record that a detail screen shows at the head of the recently viewed. */
export function useRecordVisit(viewed: Viewed | undefined): void {
  const visit = viewed && visitTo(viewed);
  const remember = useEffectEvent(() => visit && rememberVisit(visit));
  useEffect(() => remember(), [visit?.id, visit?.title]);
}

/** Businesses show as the catalogue has them now, and not at all once they have left it. */
export function useRecentlyViewed(): Visit[] {
  const { businesses, version } = useCatalog();
  return visits.useValue().flatMap((visit) => {
    if (visit.type === 'listing' || version === null) return [visit];
    const business = businesses.get(visit.id);
    return business ? [visitTo({ type: 'business', business })] : [];
  });
}

function visitTo(viewed: Viewed): Visit {
  if (viewed.type === 'business') {
    const { id, name, category } = viewed.business;
    return { type: 'business', id, title: name, category };
  }
  const { id, title } = viewed.listing;
  return { type: 'listing', id, title };
}
