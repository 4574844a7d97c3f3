import { describe, expect, test } from 'vitest';
import { settled, syncWorld } from './support/syncWorld';

const DAY = 86_400_000;
const names = (versions) => versions.map((version) => version.content.name);

async function onePhone(options?) {
  const world = syncWorld();
  return { world, phone: await world.device(options) };
}

test('an edit made offline is synced after the app is killed and reopened', async () => {
  const { world, phone } = await onePhone();
  await phone.write('trips', 'a', 'Sin señal');

  await phone.restart();
  expect(phone.row('trips', 'a').waiting).toBe(true);
  await phone.sync();

  expect(names(world.live('trips'))).toEqual(['Sin señal']);
  expect(phone.records.waitingCount()).toBe(0);
});

test('a trip edited again while its last edit is on the wire is sent again', async () => {
  const { world, phone } = await onePhone();
  await phone.write('trips', 'a', 'Primera');
  await phone.startSync();

  await phone.write('trips', 'a', 'Segunda');
  await phone.finishSync();

  expect(names(world.live('trips'))).toEqual(['Segunda']);
  expect(phone.records.waitingCount()).toBe(0);
});

test('a boat goes before a trip, even one made while another trip is on the wire', async () => {
  const { world, phone } = await onePhone();
  await phone.write('trips', 'a', 'En camino');
  await phone.startSync();
  await phone.write('trips', 'b', 'Con la lancha nueva');
  await phone.write('boats', 'c', 'La Garza');

  await phone.finishSync();

  const ids = [phone.row('trips', 'a'), phone.row('boats', 'c'), phone.row('trips', 'b')].map((row) => row.editId);
  expect(world.accepted).toEqual(ids);
});

test('undoing a deletion that has synced works even with a slow clock', async () => {
  const { world, phone } = await onePhone();
  await phone.write('trips', 'a', null);
  await phone.sync();

  phone.skewMs = -DAY;
  await phone.write('trips', 'a', 'De vuelta');
  await phone.sync();

  expect(names(world.live('trips'))).toEqual(['De vuelta']);
});

test('with a fast clock, a request that arrives late does not undo the edit that replaced it', async () => {
  const { world, phone } = await onePhone({ skewMs: DAY });
  await phone.write('trips', 'a', 'Primera');
  await phone.startSync();
  const late = phone.wire.shift();
  late.fail();
  await phone.write('trips', 'a', 'Segunda');
  await phone.sync();

  late.arrive();

  expect(names(world.live('trips'))).toEqual(['Segunda']);
});

test('a corrupt row costs only itself', async () => {
  const { world, phone } = await onePhone();
  await phone.write('trips', 'a', 'Entera');
  await phone.write('trips', 'b', 'Rota');
  phone.disk.set('account.ana.trips.b', '{"format":1,"val');

  await phone.restart();
  await phone.sync();

  expect(names(world.live('trips'))).toEqual(['Entera']);
});

test('with storage full a save says so, keeps the outbox, and is stored once there is room', async () => {
  const { phone } = await onePhone();
  await phone.write('trips', 'a', 'De antes');
  phone.isFull = true;
  await expect(phone.write('trips', 'b', 'Sin lugar')).rejects.toThrow('full');

  phone.isFull = false;
  await phone.startSync();
  await phone.restart();

  expect(names(phone.shown('trips'))).toEqual(['De antes', 'Sin lugar']);
});

describe('two tabs on one storage', () => {
  async function twoTabs() {
    const { world, phone: left } = await onePhone();
    await left.write('trips', 'a', 'Original');
    await left.sync();
    return { world, left, right: await world.device({ disk: left.disk }) };
  }

  test("one tab's answer does not replace the other's waiting edit", async () => {
    const { world, left, right } = await twoTabs();
    await left.write('trips', 'a', 'Izquierda');
    await left.startSync();
    world.now += 1000;
    await right.write('trips', 'a', 'Derecha');
    right.records.close();

    await left.finishSync();

    expect(names(world.live('trips'))).toEqual(['Derecha']);
  });

  test("a change from another device does not replace the other tab's waiting edit", async () => {
    const { world, left, right } = await twoTabs();
    const tablet = await world.device();
    await tablet.sync();
    await tablet.write('trips', 'a', 'Tableta');
    await tablet.sync();
    world.now += 1000;
    await right.write('trips', 'a', 'Derecha');
    right.records.close();

    await left.sync();
    await left.sync();

    expect(names(world.live('trips'))).toEqual(['Derecha']);
  });

  test('a list asked for earlier does not remove what the other tab has just made', async () => {
    const { left, right } = await twoTabs();
    await left.startSync();
    left.wire.shift().answer();
    await settled();
    left.wire[0].arrive();
    await right.write('trips', 'b', 'Nueva');
    await right.sync();
    await left.records.noticeChange('account.ana.trips.b');

    await left.finishSync();

    expect(names(left.shown('trips'))).toEqual(['Original', 'Nueva']);
  });
});
