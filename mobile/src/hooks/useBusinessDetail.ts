import type { Business, BusinessDetail } from '@delta/shared/schemas/business';
import { useMemo } from 'react';
import { isNotFound } from '../services/RequestError';
import { useUser } from '../store/session.store';
import { useApi, type Remote } from './useApi';
import { useStoredBusiness } from './useBusinesses';

export interface ShownBusiness extends Remote<BusinessDetail> {
  /** The same record, while the public can see it. */
  published: Business | undefined;
  /** False while it is known only from the catalogue, which names no owners. */
  isAnswered: boolean;
  isOwner: boolean;
  /** Its owner, or a moderator if it has none. */
  canEdit: boolean;
}

/** One business: from the stored catalogue at once, then as the server has it. */
export function useBusinessDetail(id: string): ShownBusiness {
  const user = useUser();
  const stored = useStoredBusiness(id);
  const { data: answer, error, refresh } = useApi('getBusiness', { params: { id } });
  const data = useMemo(() => {
    if (isNotFound(error)) return undefined;
    // With no signal the last answer may be older than the catalogue, but only it knows the owner.
    return error && stored ? { ...answer, ...stored } : (answer ?? stored);
  }, [answer, error, stored]);
  const isOwner = data !== undefined && 'ownerId' in data && data.ownerId === user?.id;
  return {
    data,
    error,
    refresh,
    published: data?.status === 'approved' && data.lat !== null ? (data as Business) : undefined,
    isAnswered: answer !== undefined,
    isOwner,
    canEdit: isOwner || (user?.role === 'moderator' && data?.hasOwner === false),
  };
}
