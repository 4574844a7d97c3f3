import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { bulkStorage } from './bulkStorage';

/** Raise it, with a migration, whenever a stored row changes shape. */
const STORAGE_FORMAT = 1;

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Versioned, schema-checked rows. Each stands alone, so a corrupt one costs only itself. */
export class Rows {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: TextStorage) {}

  /** Undefined for a row that is missing or unreadable. */
  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    try {
      await this.lastWrite;
      const row = JSON.parse((await this.storage.getItem(key)) ?? '{}') as { format?: number; value?: unknown };
      return row.format === STORAGE_FORMAT ? schema.parse(row.value) : undefined;
    } catch {
      return undefined;
    }
  }

  /** Rejects when storage is full. */
  write(key: string, value: unknown): Promise<void> {
    return this.inOrder(() => this.storage.setItem(key, JSON.stringify({ format: STORAGE_FORMAT, value })));
  }

  remove(key: string): Promise<void> {
    return this.inOrder(() => this.storage.removeItem(key));
  }

  async keysUnder(prefix: string): Promise<string[]> {
    await this.lastWrite;
    const keys = await this.storage.getAllKeys().catch(() => []);
    return keys.filter((key) => key.startsWith(prefix));
  }

  async removeUnder(prefix: string): Promise<void> {
    await Promise.all((await this.keysUnder(prefix)).map((key) => this.remove(key)));
  }

  private inOrder(write: () => Promise<void>): Promise<void> {
    const written = this.lastWrite.then(write);
    this.lastWrite = written.catch(() => {});
    return written;
  }
}

/** Small rows that matter. Android gives them 6 MB in all. */
export const rows = new Rows(AsyncStorage);
/** Large rows that can be downloaded again, kept apart so that they never crowd the others out. */
export const bulkRows = new Rows(bulkStorage);

const GUEST = 'guest';

export const deviceKey = (name: string): string => `device.${name}`;
export const accountKey = (userId: string | undefined, name = ''): string => `account.${userId ?? GUEST}.${name}`;

/** The accounts that have anything on this device, signed in or not. */
export async function storedAccountIds(): Promise<Set<string>> {
  const keys = await Promise.all([rows, bulkRows].map((storage) => storage.keysUnder('account.')));
  const ids = new Set(keys.flat().flatMap((key) => key.split('.')[1] ?? []));
  ids.delete(GUEST);
  return ids;
}
