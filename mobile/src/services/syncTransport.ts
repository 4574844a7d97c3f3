import type { SyncedKind } from '@delta/shared/rules/sync';
import type { Boat } from '@delta/shared/schemas/boat';
import { MAX_PAGE_SIZE } from '@delta/shared/schemas/query';
import type { Deletion } from '@delta/shared/schemas/synced';
import type { Trip } from '@delta/shared/schemas/trip';
import { CONTENT_SCHEMAS, type ServerVersion, type SyncTransport } from '../store/SyncedRecords';
import { api } from './api';
import { RequestError, isFinalRefusal } from './RequestError';

const CALLS = {
  trips: { list: api.listTrips, put: api.putTrip, remove: api.deleteTrip },
  boats: { list: api.listBoats, put: api.putBoat, remove: api.deleteBoat },
};

export function syncTransport(asUser: string): SyncTransport {
  return {
    async send(kind, { id, content, editedAt, editId }) {
      const { put, remove } = CALLS[kind];
      try {
        const winner = content
          ? await put({ params: { id }, body: { ...content, editedAt, editId } as never }, { asUser })
          : await remove({ params: { id }, query: { editedAt, editId } }, { asUser });
        return toServerVersion(kind, winner);
      } catch (error) {
        if (error instanceof RequestError && error.status === 500) return 'later';
        if (!isFinalRefusal(error)) throw error;
        return { refusal: { code: error.code, fields: error.fields } };
      }
    },

    async list(kind) {
      const versions: ServerVersion[] = [];
      let cursor: string | undefined;
      do {
        const page = await CALLS[kind].list({ query: { cursor, limit: MAX_PAGE_SIZE } }, { asUser });
        versions.push(...page.items.map((item) => toServerVersion(kind, item)));
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return versions;
    },
  };
}

function toServerVersion(kind: SyncedKind, version: Trip | Boat | Deletion): ServerVersion {
  const { id, editedAt, editId } = version;
  return { id, editedAt, editId, content: 'deleted' in version ? null : CONTENT_SCHEMAS[kind].parse(version) };
}
