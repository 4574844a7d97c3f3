import { editTime, SYNCED_KINDS, type Stamp, type SyncedKind } from '@delta/shared/rules/sync';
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
  /** Resolves to the winning version or a refusal; rejects when the edit should be sent again later. */
  send(kind: SyncedKind, row: SyncedRow): Promise<ServerVersion | { refusal: Refusal }>;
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

const ROW_SCHEMAS = { trips: rowSchema(tripInputSchema), boats: rowSchema(boatInputSchema) };

/** One account's trips and boats: stored first, sent one at a time, and no longer waiting only after the answer. */
export class SyncedRecords {
  readonly state = createStore<SyncedState>(() => ({ trips: {}, boats: {}, loaded: false }));
  private readonly loading: Promise<void>;
  private lastSync: Promise<unknown> = Promise.resolve();
  private closed = false;

  constructor(private readonly world: Surroundings) {
    this.loading = this.load();
  }

  /** A null content deletes. Replaces any edit still waiting. Rejects if the device could not store it. */
  async write<Kind extends SyncedKind>(kind: Kind, id: string, content: Contents[Kind] | null): Promise<void> {
    if (!this.state.getState().loaded) await this.loading;
    const stamp = { editedAt: editTime(this.world.now(), this.row(kind, id)), editId: this.world.newId() };
    await this.put(kind, id, { id, content, ...stamp, waiting: true, refusal: null });
  }

  /** Sends what waits, boats before the trips that use them, then takes in other devices' changes. */
  sync(): Promise<void> {
    const run = this.lastSync.then(async () => {
      await this.loading;
      for (const kind of SYNCED_KINDS) await this.send(kind);
      for (const kind of SYNCED_KINDS) await this.pull(kind);
    });
    this.lastSync = run.catch(() => {});
    return run;
  }

  waitingCount(): number {
    return SYNCED_KINDS.flatMap((kind) => this.all(kind)).filter((row) => row.waiting).length;
  }

  /** After this an answer still on its way changes nothing. */
  close(): void {
    this.closed = true;
  }

  private async send(kind: SyncedKind): Promise<void> {
    const nextWaiting = (): SyncedRow | undefined => this.all(kind).find((row) => row.waiting && !row.refusal);
    for (let sent = nextWaiting(); sent && !this.closed; sent = nextWaiting()) {
      const answer = await this.world.transport.send(kind, sent);
      if (this.row(kind, sent.id)?.editId !== sent.editId) continue;
      if ('refusal' in answer) await this.put(kind, sent.id, { ...sent, refusal: answer.refusal }).catch(() => {});
      else await this.settle(kind, sent.id, answer);
    }
  }

  private async pull(kind: SyncedKind): Promise<void> {
    const versions = new Map((await this.world.transport.list(kind)).map((version) => [version.id, version]));
    for (const id of new Set([...versions.keys(), ...this.all(kind).map((row) => row.id)])) {
      const [row, version] = [this.row(kind, id), versions.get(id)];
      const isSame =
        row?.editId === version?.editId && JSON.stringify(row?.content) === JSON.stringify(version?.content);
      if (!row?.waiting && !isSame) await this.settle(kind, id, version);
    }
  }

  /** The server has this version, so failing to store it here loses nothing. */
  private settle(kind: SyncedKind, id: string, version: ServerVersion | undefined): Promise<void> {
    return this.put(kind, id, version?.content ? { ...version, waiting: false, refusal: null } : undefined).catch(
      () => {},
    );
  }

  private async put(kind: SyncedKind, id: string, row: SyncedRow | undefined): Promise<void> {
    if (this.closed) return;
    const others = Object.entries(this.state.getState()[kind]).filter(([otherId]) => otherId !== id);
    this.state.setState({ [kind]: Object.fromEntries(row ? [...others, [id, row]] : others) });
    const key = `${this.world.prefix}${kind}.${id}`;
    await (row ? this.world.rows.write(key, row) : this.world.rows.remove(key));
  }

  private async load(): Promise<void> {
    const { rows, prefix } = this.world;
    for (const kind of SYNCED_KINDS) {
      const keys = await rows.keysUnder(`${prefix}${kind}.`);
      const stored = await Promise.all(keys.map((key) => rows.read(key, ROW_SCHEMAS[kind])));
      this.state.setState({ [kind]: Object.fromEntries(stored.flatMap((row) => (row ? [[row.id, row]] : []))) });
    }
    this.state.setState({ loaded: true });
  }

  private row(kind: SyncedKind, id: string): SyncedRow | undefined {
    return this.state.getState()[kind][id];
  }

  private all(kind: SyncedKind): SyncedRow[] {
    return Object.values(this.state.getState()[kind]);
  }
}
