import fc from 'fast-check';
import { expect, test } from 'vitest';
import { settled, syncWorld } from './support/syncWorld';

const MINUTE = 60_000;
const KINDS = ['trips', 'boats'];

const skew = fc.constantFrom(0, 0, 1, -1, 2, -2, 4, 5, 6, -30, -1440, 1440).map((minutes) => minutes * MINUTE);
const step = fc.record({
  device: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    ...['create', 'edit', 'edit', 'edit', 'edit', 'delete', 'sync', 'sync', 'startSync', 'startSync'],
    ...['arrive', 'answer', 'loseReply', 'loseRequest', 'arriveLate', 'restart', 'setClock'],
  ),
  pick: fc.nat(11),
  waitMs: fc.constantFrom(0, 0, 1, 1000, MINUTE, 10 * MINUTE),
  skewMs: skew,
});

async function play(skews, steps) {
  const world = syncWorld();
  const devices = await Promise.all(skews.map((skewMs) => world.device({ skewMs })));
  const edits = [];
  const delayed = [];
  /** For each device: every version it has shown, and the records it has shown since it started. */
  const memories = devices.map(() => ({ seen: new Set(), known: new Map() }));

  function look() {
    for (const [index, { seen, known }] of memories.entries()) {
      for (const kind of KINDS) {
        for (const { id, editId } of devices[index].shown(kind)) {
          seen.add(editId);
          known.set(id, kind);
        }
      }
    }
  }
  async function write(index, kind, id, name) {
    const seen = new Set(memories[index].seen);
    await devices[index].write(kind, id, name);
    edits.push({ ...devices[index].row(kind, id), kind, seen });
  }

  // Both start with a trip and a boat, so that most histories have something to fight over.
  for (const kind of KINDS) await write(0, kind, `first-${kind}`, 'Primera');
  for (const device of devices) await device.sync();
  look();

  for (const [number, { device: index, action, pick, waitMs, skewMs }] of steps.entries()) {
    const device = devices[index];
    // A record that has vanished since the start can be edited too, as an undo or an open editor does.
    const known = [...memories[index].known];
    const [id, kind] = known[pick % known.length] ?? [];
    const giveUp = () => delayed.push(...device.wire.splice(0).map((request) => (request.fail(), request)));
    world.now += waitMs;
    await {
      create: () => write(index, KINDS[pick % 2], `record-${number}`, `Nueva ${number}`),
      edit: () => id && write(index, kind, id, `Cambio ${number}`),
      delete: () => id && write(index, kind, id, null),
      sync: device.sync,
      startSync: device.startSync,
      arrive: () => device.wire[0]?.arrive(),
      answer: () => device.wire.shift()?.answer(),
      loseReply: () => (device.wire[0]?.arrive(), giveUp()),
      loseRequest: giveUp,
      arriveLate: () => delayed.splice(pick % delayed.length, 1)[0]?.arrive(),
      restart: () => (delayed.push(...device.wire), memories[index].known.clear(), device.restart()),
      setClock: () => (device.skewMs = skewMs),
    }[action]();
    await settled();
    look();
  }

  for (const device of devices) await device.sync();
  for (const request of delayed) request.arrive();
  for (const device of devices) await device.sync();
  return { world, devices, edits };
}

const byId = (versions) => versions.sort((a, b) => (a.id < b.id ? -1 : 1));
const byStamp = (a, b) => Date.parse(a.editedAt) - Date.parse(b.editedAt) || (a.editId < b.editId ? -1 : 1);

test('two devices end equal to the server after 1,000 random histories', async () => {
  const met = { conflicts: 0, capped: 0, deletions: 0 };
  const histories = fc.array(step, { minLength: 5, maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(fc.tuple(skew, skew), histories, async (skews, steps) => {
    const { world, devices, edits } = await play(skews, steps);

    for (const device of devices) {
      expect(device.records.waitingCount()).toBe(0);
      for (const kind of KINDS) expect(byId(device.shown(kind))).toEqual(byId(world.live(kind)));
      await device.restart();
      for (const kind of KINDS) expect(byId(device.shown(kind))).toEqual(byId(world.live(kind)));
    }
    expect(new Set(world.accepted).size, 'no edit is stored twice').toBe(world.accepted.length);

    for (const kind of KINDS) {
      const made = new Set(edits.filter((edit) => edit.kind === kind).map((edit) => edit.id));
      expect(new Set(world.server[kind].keys()), 'one record for each that was made').toEqual(made);
      for (const [id, winner] of world.server[kind]) {
        const rivals = edits.filter((edit) => edit.id === id);
        expect(winner.content).toEqual(rivals.find((edit) => edit.editId === winner.editId).content);
        if (winner.deleted) met.deletions++;
        if (winner.deleted && kind === 'boats') continue;
        const laterEdits = rivals.filter((edit) => edit.seen.has(winner.editId));
        expect(laterEdits, 'an edit beats every version that its device had seen').toEqual([]);
        if (winner.cappedEdits.length) {
          met.capped++;
          continue;
        }
        const latest = rivals.sort(byStamp).at(-1);
        expect(winner.editId, 'the latest stamp wins').toBe(latest.editId);
        if (rivals.some((edit) => edit !== latest && !latest.seen.has(edit.editId))) met.conflicts++;
      }
    }
  });

  await fc.assert(property, { numRuns: 1000 });

  // The histories must reach the hard cases, or the checks above say little.
  for (const count of Object.values(met)) expect(count).toBeGreaterThan(100);
});
