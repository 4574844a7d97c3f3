import type { BusinessIndex } from '@delta/shared/catalog/BusinessIndex';
import { CatalogSearch, hasMatches } from '@delta/shared/catalog/CatalogSearch';
import { searchQuerySchema, type SearchResults } from '@delta/shared/schemas/search';
import { useEffect, useMemo, useState } from 'react';
import { api } from '../services/api';
import { useCatalog } from '../store/catalog.store';
import { useConnection } from '../store/connection.store';

const TYPING_PAUSE_MS = 200;

export interface Search {
  query: string;
  /** Undefined while there is nothing to show yet. */
  results: SearchResults | undefined;
  /** `waiting` for the server and `stored` without it: then the results are the device's, which has no listings. */
  source: 'server' | 'waiting' | 'stored';
  error: unknown;
  refresh(): void;
}

const storedSearches = new WeakMap<BusinessIndex, CatalogSearch>();

function storedSearch(businesses: BusinessIndex): CatalogSearch {
  const search = storedSearches.get(businesses) ?? new CatalogSearch(businesses);
  storedSearches.set(businesses, search);
  return search;
}

/**
 * Answers from the stored businesses at once, then from the server. Undefined until the text is long enough.
 * It bypasses the stored reads, where each pause in typing would push out a list that is needed offline.
 */
export function useSearch(text: string): Search | undefined {
  const query = searchQuerySchema.safeParse({ q: text }).data?.q;
  const catalog = useCatalog();
  const offline = useConnection((connection) => connection.offline);
  const [reply, setReply] = useState<{ query: string; results?: SearchResults; error?: unknown }>();
  const [attempt, setAttempt] = useState(0);
  const current = reply?.query === query ? reply : undefined;
  const refresh = (): void => setAttempt((count) => count + 1);

  useEffect(() => {
    if (query === undefined) return;
    const request = new AbortController();
    const timer = setTimeout(async () => {
      const outcome = await api.search({ query: { q: query } }, { signal: request.signal }).then(
        (results) => ({ results }),
        (error: unknown) => ({ error }),
      );
      if (!request.signal.aborted) setReply({ query, ...outcome });
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [query, attempt]);

  const hasFailed = current?.error !== undefined;
  useEffect(
    () => (hasFailed ? useConnection.subscribe((now) => now.offline || setAttempt((count) => count + 1)) : undefined),
    [hasFailed],
  );

  const stored = useMemo(
    () => (query !== undefined && catalog.version ? storedSearch(catalog.businesses).search(query) : undefined),
    [catalog, query],
  );

  if (query === undefined) return undefined;
  const common = { query, error: current?.error, refresh };
  if (current?.results) return { ...common, source: 'server', results: current.results };
  if (hasFailed || offline) return { ...common, source: 'stored', results: stored };
  // The server may yet find a listing, so it is too soon to say that nothing matches.
  return { ...common, source: 'waiting', results: stored && hasMatches(stored) ? stored : undefined };
}
