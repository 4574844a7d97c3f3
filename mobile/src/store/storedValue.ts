import type * as z from 'zod';
import { createStore, useStore } from 'zustand';
import { accountKey, deviceKey, rows } from './rows';
import { watchAccount } from './session.store';

export interface StoredValue<Value> {
  useValue(): Value;
  useValue<Part>(select: (value: Value) => Part): Part;
  useLoaded(): boolean;
  get(): Value;
  /** Shows at once. Resolves to false if the device could not keep it. */
  update(change: (value: Value) => Value): Promise<boolean>;
  subscribe(listener: (value: Value) => void): () => void;
}

interface Options<Value> {
  name: string;
  /** An account's value is swapped when another account, or the guest, takes over. */
  scope: 'device' | 'account';
  schema: z.ZodType<Value>;
  initial: Value;
}

const rereaders: ((changedKey: string) => Promise<void>)[] = [];

/** Takes in a row that another browser tab wrote. */
export function rereadStoredValue(key: string): void {
  for (const reread of rereaders) void reread(key);
}

/** State that survives a restart. It holds `initial` until its row is read, so nothing waits for storage. */
export function storedValue<Value>({ name, scope, schema, initial }: Options<Value>): StoredValue<Value> {
  const store = createStore(() => ({ value: initial, loaded: false }));
  let key = '';

  async function load(rowKey: string): Promise<void> {
    key = rowKey;
    store.setState({ value: initial, loaded: false });
    await read(rowKey);
  }

  async function read(rowKey: string): Promise<void> {
    if (key !== rowKey) return;
    const stored = await rows.read(rowKey, schema);
    if (key === rowKey) store.setState({ value: stored === undefined ? initial : stored, loaded: true });
  }

  function untilLoaded(): Promise<void> {
    return new Promise((resolve) => {
      const stop = store.subscribe(({ loaded }) => {
        if (!loaded) return;
        stop();
        resolve();
      });
    });
  }

  rereaders.push(read);
  if (scope === 'device') void load(deviceKey(name));
  else watchAccount((userId) => void load(accountKey(userId, name)));

  return {
    useValue: (select = (value: Value): unknown => value) => useStore(store, (state) => select(state.value)) as never,
    useLoaded: () => useStore(store, (state) => state.loaded),
    get: () => store.getState().value,
    subscribe: (listener) => store.subscribe((state) => listener(state.value)),
    async update(change) {
      if (!store.getState().loaded) await untilLoaded();
      const value = change(store.getState().value);
      store.setState({ value });
      return rows.write(key, value).then(
        () => true,
        () => false,
      );
    },
  };
}
