import type { Review, ReviewSort } from '@delta/shared/schemas/review';
import { useMemo } from 'react';
import { useUser } from '../store/session.store';
import { useApi, useApiList, type ListSource, type Remote } from './useApi';
import { useBlockedIds } from './useBlocked';

/** A business's visible reviews, less those by people whom the user blocked. */
export function useReviews(businessId: string, sort: ReviewSort): ListSource<Review> {
  const source = useApiList('listReviews', { params: { id: businessId }, query: { sort } });
  const blocked = useBlockedIds();
  const items = useMemo(() => source.items?.filter(({ authorId }) => !blocked.has(authorId)), [source.items, blocked]);
  return { ...source, items };
}

/** `data` is null when the user has not reviewed the business. */
export function useOwnReview(businessId: string): Remote<Review | null> {
  return useApi('getMyReview', { params: { id: businessId } }, { enabled: useUser() !== null });
}
