import { editTime, nextEditId, SYNCED_KINDS, type Stamp, type SyncedKind } from '@delta/shared/rules/sync';
import { boatInputSchema, type BoatInput } from '@delta/shared/schemas/boat';
import { stampFields } from '@delta/shared/schemas/synced';
import { tripInputSchema, type TripInput } from '@delta/shared/schemas/trip';
import * as z from 'zod';
import { createStore } from 'zustand';
import type { Rows } from './rows';

export interface Contents {
  trips: TripInput;
  boats: BoatInput;
}

export const CONTENT_SCHEMAS = { trips: tripInputSchema, boats: boatInputSchema };

export interface Refusal {
  code: string;
  fields?: Record<string, string>;
}

/** A trip or boat as the device holds it. The rows that are `waiting` are the outbox. */
export interface SyncedRow<Content = Contents[SyncedKind]> extends Stamp {
  id: string;
  /** Null for a deletion that the server has not acknowledged. */
  content: Content | null;
  waiting: boolean;
  /** Why the server refused the waiting edit. */
  refusal: Refusal | null;
}

export type ServerVersion = Pick<SyncedRow, 'id' | 'content' | keyof Stamp>;

export interface SyncTransport {
  /**
   * Resolves to the winning version, a refusal, or `later` when the server failed on this one edit.
   * Rejects when nothing can be sent for now.
   */
  send(kind: SyncedKind, row: SyncedRow): Promise<ServerVersion | { refusal: Refusal } | 'later'>;
  list(kind: SyncedKind): Promise<ServerVersion[]>;
}

interface Surroundings {
  rows: Rows;
  /** Starts the key of each of this account's rows. */
  prefix: string;
  transport: SyncTransport;
  now(): number;
  newId(): string;
}

export type SyncedState = { [Kind in SyncedKind]: Record<string, SyncedRow<Contents[Kind]>> } & { loaded: boolean };

const rowSchema = (content: z.ZodType): z.ZodType<SyncedRow> =>
  z.object({
    id: z.string(),
    ...stampFields,
    content: content.nullable(),
    waiting: z.boolean(),
    refusal: z.object({ code: z.string(), fields: z.record(z.string(), z.string()).optional() }).nullable(),
  }) as z.ZodType<SyncedRow>;

const ROW_SCHEMAS = { trips: rowSchema(CONTENT_SCHEMAS.trips), boats: rowSchema(CONTENT_SCHEMAS.boats) };

const isSendable = (row: SyncedRow): boolean => row.waiting && !row.refusal;
const ignore = (): void => {};

/**
 * One account's trips and boats: stored first, sent one at a time, and no longer waiting only after the answer.
 * Browser tabs share one storage, so a row is read again before an answer replaces it.
 */
export class SyncedRecords {
  readonly state = createStore<SyncedState>(() => ({ trips: {}, boats: {}, loaded: false }));
  private readonly loading: Promise<void>;
  /** Rows that exist only in memory: being written, or refused by a full storage. */
  private readonly unstored = new WeakSet<SyncedRow>();
  /** The last stamp of each record that is gone, which an undo has to beat. */
  private readonly goneAt = new Map<string, Stamp>();
  private lastSync: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(private readonly world: Surroundings) {
    this.loading = this.load();
  }

  /** A null content deletes. Replaces any edit still waiting. Rejects if the device could not store it. */
  async write<Kind extends SyncedKind>(kind: Kind, id: string, content: Contents[Kind] | null): Promise<void> {
    if (!this.state.getState().loaded) await this.loading;
    if (this.closed) throw new Error('Another account has taken over.');
    const edited = this.row(kind, id);
    const editId = nextEditId(this.world.newId(), edited?.waiting ? edited : undefined);
    const editedAt = editTime(this.world.now(), edited ?? this.goneAt.get(this.key(kind, id)));
    await this.put(kind, id, { id, content, editedAt, editId, waiting: true, refusal: null });
  }

  /** Sends what waits, boats before the trips that use them, then takes in other devices' changes. */
  sync(): Promise<void> {
    const run = this.lastSync.then(async () => {
      await this.loading;
      for (const { kind, row } of this.all()) {
        if (this.unstored.has(row)) void this.put(kind, row.id, row).catch(ignore);
      }
      await this.send();
      for (const kind of SYNCED_KINDS) await this.pull(kind);
    });
    this.lastSync = run.catch(ignore);
    return run;
  }

  /** Takes in a row that another tab wrote. */
  async noticeChange(key: string): Promise<void> {
    await this.loading;
    const kind = SYNCED_KINDS.find((name) => key.startsWith(this.key(name)));
    if (kind) await this.reread(kind, key.slice(this.key(kind).length));
  }

  waitingCount(): number {
    return this.all().filter(({ row }) => row.waiting).length;
  }

  hasEditsToSend(): boolean {
    return this.all().some(({ row }) => isSendable(row));
  }

  /** After this an answer still on its way changes nothing. */
  close(): void {
    this.closed = true;
  }

  private async send(): Promise<void> {
    const tried = new Set<string>();
    while (!this.closed) {
      // Chosen anew each time, so that a boat made meanwhile still goes before its trip.
      const next = this.all().find(({ row }) => isSendable(row) && !tried.has(row.editId));
      if (!next) return;
      const { kind, row: sent } = next;
      tried.add(sent.editId);
      const answer = await this.world.transport.send(kind, sent);
      await this.reread(kind, sent.id);
      const row = this.row(kind, sent.id);
      if (answer === 'later' || row?.editId !== sent.editId || !row.waiting) continue;
      if ('refusal' in answer) await this.put(kind, sent.id, { ...sent, refusal: answer.refusal }).catch(ignore);
      else await this.settle(kind, sent.id, answer);
    }
  }

  private async pull(kind: SyncedKind): Promise<void> {
    const held: Record<string, SyncedRow> = this.state.getState()[kind];
    const versions = new Map((await this.world.transport.list(kind)).map((version) => [version.id, version]));
    for (const id of new Set([...versions.keys(), ...Object.keys(held)])) {
      const [row, version] = [held[id], versions.get(id)];
      const isSame =
        row?.editId === version?.editId && JSON.stringify(row?.content) === JSON.stringify(version?.content);
      if (row?.waiting || isSame) continue;
      await this.reread(kind, id);
      // A row written since the list was asked for is newer than the list.
      if (this.row(kind, id) === row) await this.settle(kind, id, version);
    }
  }

  /** The server has this version, so failing to store it here loses nothing. */
  private async settle(kind: SyncedKind, id: string, version: ServerVersion | undefined): Promise<void> {
    const row = version?.content ? { ...version, waiting: false, refusal: null } : undefined;
    const stored = this.put(kind, id, row).catch(ignore);
    if (version && !row) this.goneAt.set(this.key(kind, id), version);
    await stored;
  }

  private async put(kind: SyncedKind, id: string, row: SyncedRow | undefined): Promise<void> {
    if (this.closed) return;
    this.show(kind, id, row);
    if (!row) return this.world.rows.remove(this.key(kind, id));
    this.unstored.add(row);
    await this.world.rows.write(this.key(kind, id), row);
    this.unstored.delete(row);
  }

  private async reread(kind: SyncedKind, id: string): Promise<void> {
    const row = this.row(kind, id);
    const stored = await this.world.rows.read(this.key(kind, id), ROW_SCHEMAS[kind]);
    // A waiting edit is never given up for a row that is missing or unreadable: sending it twice is harmless.
    const staysOurs = row && (this.unstored.has(row) || (row.waiting && !stored));
    const isSame =
      row?.editId === stored?.editId && row?.waiting === stored?.waiting && !row?.refusal === !stored?.refusal;
    if (this.row(kind, id) === row && !staysOurs && !isSame) this.show(kind, id, stored);
  }

  private show(kind: SyncedKind, id: string, row: SyncedRow | undefined): void {
    const { [id]: replaced, ...others } = this.state.getState()[kind];
    if (replaced && !row) this.goneAt.set(this.key(kind, id), replaced);
    this.state.setState({ [kind]: row ? { ...others, [id]: row } : others });
  }

  private async load(): Promise<void> {
    const { rows } = this.world;
    for (const kind of SYNCED_KINDS) {
      const keys = await rows.keysUnder(this.key(kind));
      const stored = await Promise.all(keys.map((key) => rows.read(key, ROW_SCHEMAS[kind])));
      this.state.setState({ [kind]: Object.fromEntries(stored.flatMap((row) => (row ? [[row.id, row]] : []))) });
    }
    this.state.setState({ loaded: true });
  }

  private key(kind: SyncedKind, id = ''): string {
    return `${this.world.prefix}${kind}.${id}`;
  }

  private row(kind: SyncedKind, id: string): SyncedRow | undefined {
    return this.state.getState()[kind][id];
  }

  private all(): { kind: SyncedKind; row: SyncedRow }[] {
    return SYNCED_KINDS.flatMap((kind) => Object.values(this.state.getState()[kind]).map((row) => ({ kind, row })));
  }
}
