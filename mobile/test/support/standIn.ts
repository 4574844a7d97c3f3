import { BusinessIndex } from '@delta/shared/catalog/BusinessIndex';
import { ListingIndex } from '@delta/shared/catalog/ListingIndex';
import { routes } from '@delta/shared/routes/table';
import { checkInput } from '@delta/shared/schemas/fieldErrors';

export class Refusal extends Error {
  constructor(status, code, fields?) {
    super(code);
    Object.assign(this, { status, data: { error: { code, message: code, fields } } });
  }
}

const pageOf = (items) => ({ items, nextCursor: null });

function found(record) {
  if (!record) throw new Refusal(404, 'not_found');
  return record;
}

/**
 * An in-memory server with the routes of the shared table, as an axios adapter. Reads come from the shared
 * engine and writes are echoed: it holds no rules. `answers` gives a route's reply by name; a paged route
 * with none answers an empty page.
 */
export function createStandIn({
  user = null,
  businesses = [],
  listings = [],
  trips = [],
  boats = [],
  answers = {},
} = {}) {
  const catalog = new BusinessIndex(businesses);
  const market = new ListingIndex();
  for (const listing of listings) market.set(listing);
  const owned = {
    ownerId: user?.id,
    createdAt: '2027-01-01T00:00:00.000Z',
    editedAt: '2027-01-01T00:00:00.000Z',
    editId: 'first',
  };

  function synced(name, initial) {
    const records = new Map(initial.map((record) => [record.id, { ...owned, ...record }]));
    return {
      [`list${name}s`]: () => pageOf([...records.values()]),
      [`put${name}`]: ({ params, body }) => records.set(params.id, { ...owned, ...params, ...body }).get(params.id),
      [`delete${name}`]: ({ params, query }) => (records.delete(params.id), { ...params, ...query, deleted: true }),
    };
  }

  const standIn = {
    /** False makes every request fail as it does with no signal. */
    reachable: true,
    /** Each request that arrived: `{ name, params, query, body, headers }`. */
    requests: [],
    answers: {
      health: () => ({ status: 'ok', time: new Date().toISOString() }),
      config: () => ({
        mapTileUrl: null,
        mapAttribution: null,
        contactEmail: null,
        publicUrl: null,
        sendsMail: false,
        demo: false,
      }),
      getMe: () => user,
      updateMe: ({ body }) => (user = { ...user, ...body }),
      signOut: () => undefined,
      getCatalog: () => ({ version: 'stand-in.0', full: true, businesses: catalog.all(), removed: [] }),
      listBusinesses: ({ query }) => catalog.page(query, Date.now()),
      nearbyBusinesses: ({ query }) => ({ groups: catalog.nearby(query) }),
      getBusiness: ({ params }) => found(catalog.get(params.id)),
      listListings: ({ query }) => market.page(query),
      getListing: ({ params }) => found(market.get(params.id)),
      countListings: ({ query }) => ({ count: market.count(query) }),
      similarListings: ({ params }) => pageOf(market.similarTo(found(market.get(params.id)))),
      myFavoriteIds: () => ({ business: [], listing: [] }),
      ...synced('Trip', trips),
      ...synced('Boat', boats),
      ...answers,
    },

    async adapter(config) {
      if (!standIn.reachable) throw new Error('Network Error');
      try {
        const request = readRequest(config);
        standIn.requests.push(request);
        const answer = standIn.answers[request.name];
        const data = answer ? await answer(request) : found(routes[request.name].response.safeParse?.(pageOf([])).data);
        return { status: data === undefined ? 204 : 200, data, headers: {}, config };
      } catch (error) {
        if (error instanceof Refusal) return { ...error, headers: {}, config };
        throw error;
      }
    },
  };
  return standIn;
}

function readRequest({ method, url, params: query, data, headers }) {
  for (const [name, route] of Object.entries(routes)) {
    const match =
      route.method === method.toUpperCase() &&
      new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (!match) continue;
    if (route.access !== 'public' && !headers.Authorization) throw new Refusal(401, 'sign_in_required');
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    return {
      name,
      headers,
      params: checked(route.params, match.groups),
      query: checked(route.query, query),
      body: route.upload ? body : checked(route.body, body),
    };
  }
  throw new Refusal(404, 'not_found');
}

function checked(schema, input) {
  const result = schema && checkInput(schema, { ...input });
  if (result && !result.ok) throw new Refusal(422, 'invalid_fields', result.fields);
  return result?.value;
}
