import type { RouteName } from '@delta/shared/routes/table';
import type { Page } from '@delta/shared/schemas/query';
import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { api, type CallOptions, type Input, type Output } from '../services/api';
import { isNotFound } from '../services/RequestError';

/** `data` is the last answer, even one from before a restart, so check it before `error`. */
export interface Remote<Data> {
  data: Data | undefined;
  error: unknown;
  refresh(): Promise<unknown>;
}

/** What `List` draws. `items` is undefined until there is anything to show. */
export interface ListSource<Item> {
  items: readonly Item[] | undefined;
  error?: unknown;
  refresh?(): Promise<unknown>;
  /** Present while there are more pages. */
  loadMore?(): void;
}

export type PagedRoute = { [Name in RouteName]: Output<Name> extends Page<unknown> ? Name : never }[RouteName];
type ItemOf<Name extends PagedRoute> = Output<Name> extends Page<infer Item> ? Item : never;
type AnyCall = (input: object, options: CallOptions) => Promise<unknown>;

interface Options {
  enabled?: boolean;
  /** Keeps showing the last input's answer while the next one loads. */
  keepPrevious?: boolean;
}

/** A stored read: shown from the device at once, refreshed on focus, on reconnect and after any write. */
export function useApi<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  options: Options = {},
): Remote<Output<Name>> {
  const { enabled = true, keepPrevious } = options;
  const { data, error, refetch } = useQuery<Output<Name>>({
    queryKey: [name, input, 'one'],
    queryFn: ({ signal }) => (api[name] as AnyCall)(input, { signal }) as Promise<Output<Name>>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  });
  const refresh = useRefreshOnFocus(refetch, enabled);
  // A record that the server says is gone must not live on from the store.
  return { data: isNotFound(error) ? undefined : data, error, refresh };
}

/** The same for a paged route. */
export function useApiList<Name extends PagedRoute>(
  name: Name,
  input: Input<Name>,
  { enabled = true, keepPrevious }: Options = {},
): ListSource<ItemOf<Name>> & { firstPage: Output<Name> | undefined } {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [name, input, 'pages'],
    queryFn: ({ pageParam: cursor, signal }) => {
      const query = { ...(input as { query?: object }).query, cursor };
      return (api[name] as AnyCall)({ ...input, query }, { signal }) as Promise<Page<ItemOf<Name>>>;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
  });
  const refresh = useRefreshOnFocus(refetch, enabled);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const loadMore = hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined;
  return { items, error, refresh, loadMore, firstPage: data?.pages[0] as Output<Name> | undefined };
}

function useRefreshOnFocus(
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>,
  enabled: boolean,
): () => Promise<unknown> {
  const refresh = useCallback(async () => enabled && refetch({ cancelRefetch: false }), [refetch, enabled]);
  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return refresh;
}
