import { acceptEdit } from '@delta/shared/rules/sync';
import { boatInputSchema } from '@delta/shared/schemas/boat';
import { tripInputSchema } from '@delta/shared/schemas/trip';
import { vi } from 'vitest';
import { Rows } from '../../../mobile/src/store/rows';
import { SyncedRecords } from '../../../mobile/src/store/SyncedRecords';
import { boatInput, tripInput } from '../../../shared/test/factories';

// The app's own storages are native. Each device here brings a map instead.
vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));
vi.mock('../../../mobile/src/store/bulkStorage', () => ({ bulkStorage: {} }));

/** Lets everything that is not waiting for the wire run to its end. */
export const settled = () => new Promise(setImmediate);

const contentOf = (kind, name) =>
  kind === 'trips' ? tripInputSchema.parse(tripInput({ name })) : boatInputSchema.parse(boatInput({ name }));

/** The app's real outbox and the server's real rule, joined by a wire on which the test moves each request. */
export function syncWorld() {
  let serial = 0;
  const versionOf = ({ id, content, editedAt, editId }) => ({ id, content, editedAt, editId });

  const world = {
    now: Date.parse('2027-01-16T12:00:00Z'),
    server: { trips: new Map(), boats: new Map() },
    /** The `editId` of each edit that the server stored, in order. */
    accepted: [],
    live: (kind) => [...world.server[kind].values()].filter((record) => record.content).map(versionOf),

    device({ skewMs = 0, disk = new Map() } = {}) {
      const storage = {
        getItem: async (key) => disk.get(key) ?? null,
        async setItem(key, text) {
          if (device.isFull) throw new Error('The disk is full.');
          disk.set(key, text);
        },
        removeItem: async (key) => void disk.delete(key),
        getAllKeys: async () => [...disk.keys()],
      };
      const request = (serve) =>
        new Promise((resolve, reject) => {
          let reply;
          const arrive = () => (reply ??= serve());
          device.wire.push({ arrive, answer: () => resolve(arrive()), fail: () => reject(new Error('offline')) });
        });
      const device = {
        disk,
        skewMs,
        isFull: false,
        wire: [],
        records: undefined,
        row: (kind, id) => device.records.state.getState()[kind][id],
        shown: (kind) => Object.values(device.records.state.getState()[kind]).map(versionOf),
        write: (kind, id, name) => device.records.write(kind, id, name === null ? null : contentOf(kind, name)),
        /** Sends the first request and leaves it on the wire. */
        async startSync() {
          device.records.sync().catch(() => {});
          await settled();
        },
        /** Answers every request until the device has nothing more to ask. */
        async finishSync() {
          for (await settled(); device.wire.length; await settled()) device.wire.shift().answer();
        },
        sync: () => device.startSync().then(device.finishSync),
        async restart() {
          device.records?.close();
          device.wire = [];
          device.records = new SyncedRecords({
            rows: new Rows(storage),
            prefix: 'account.ana.',
            now: () => world.now + device.skewMs,
            // Scrambled, so that ties are not always broken in favour of the later edit.
            newId: () => (Math.imul(++serial, 2654435761) >>> 0).toString(16),
            transport: {
              send: (kind, row) => request(() => receive(kind, row)),
              list: (kind) => request(() => world.live(kind)),
            },
          });
          await settled();
        },
      };
      return device.restart().then(() => device);
    },
  };

  function receive(kind, { id, content, editedAt, editId }) {
    const records = world.server[kind];
    const history = acceptEdit(kind, records.get(id) ?? null, { editedAt, editId, deleted: !content }, world.now);
    if (history) {
      records.set(id, { id, content, ...history });
      world.accepted.push(editId);
    }
    return versionOf(records.get(id));
  }

  return world;
}
