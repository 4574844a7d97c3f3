import type { Route } from '@delta/shared/routes/route';
import { routes, type RouteName } from '@delta/shared/routes/table';
import { QueryClient, type InfiniteData, type Query } from '@tanstack/react-query';
import * as z from 'zod';
import { accountKey, bulkRows } from '../store/rows';
import { watchAccount } from '../store/session.store';
import { isNotFound } from './RequestError';

const STORED_QUERIES = 60;
const STORE_DELAY_MS = 500;

/** A query's key is `[route name, input, 'one' | 'pages']`. */
export const queryClient = new QueryClient({
  // The request is always tried: the phone's own idea of being offline is often wrong.
  defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: Infinity, refetchOnWindowFocus: false } },
});

const storedSchema = z.array(
  z.object({ key: z.tuple([z.string(), z.unknown(), z.enum(['one', 'pages'])]), data: z.unknown(), at: z.number() }),
);

let rowKey: string | undefined;
let storeTimer: ReturnType<typeof setTimeout> | undefined;

// The cache belongs to one account: it is emptied and read anew when another takes over.
watchAccount((userId) => {
  clearTimeout(storeTimer);
  if (rowKey === accountKey(undefined, 'queries')) {
    // A guest saw only what is public. It stays on screen, so the action that asked for sign-in can go on.
    void queryClient.invalidateQueries();
  } else if (rowKey) {
    queryClient.removeQueries({ type: 'inactive' });
    void queryClient.resetQueries();
  }
  rowKey = accountKey(userId, 'queries');
  void restoreQueries(rowKey);
});

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { action } = event;
  const isNews = action.type === 'success' ? !action.manual : action.type === 'error' && isNotFound(action.error);
  if (!isNews) return;
  clearTimeout(storeTimer);
  storeTimer = setTimeout(storeQueries, STORE_DELAY_MS);
});

async function restoreQueries(key: string): Promise<void> {
  const stored = (await bulkRows.read(key, storedSchema)) ?? [];
  for (const entry of key === rowKey ? stored : []) {
    const [name, , shape] = entry.key;
    const response = (routes[name as RouteName] as Route | undefined)?.response;
    const data = typeof response === 'object' ? response.safeParse(entry.data).data : undefined;
    if (!data || queryClient.getQueryData(entry.key)) continue;
    queryClient.setQueryData(entry.key, shape === 'pages' ? { pages: [data], pageParams: [undefined] } : data, {
      updatedAt: entry.at,
    });
  }
}

function storeQueries(): void {
  const firstPageOf = ({ queryKey, state }: Query): unknown =>
    queryKey[2] === 'pages' ? (state.data as InfiniteData<unknown>).pages[0] : state.data;
  const newest = queryClient
    .getQueryCache()
    // A record that the server says is gone must not come back after a restart with no signal.
    .findAll({ predicate: ({ state }) => state.data !== undefined && !isNotFound(state.error) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of newest.splice(STORED_QUERIES)) {
    if (!query.isActive()) queryClient.getQueryCache().remove(query);
  }
  const stored = newest.map((query) => ({
    key: query.queryKey,
    data: firstPageOf(query),
    at: query.state.dataUpdatedAt,
  }));
  if (rowKey) bulkRows.write(rowKey, stored).catch(() => {});
}
