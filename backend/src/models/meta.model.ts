import { defineModel } from './defineModel';

/** The one record that describes the database itself. */
export interface MetaRecord {
  _id: 'database';
  formatVersion: number;
  /** Changes on a restore, so that phones drop a catalogue from another history. */
  catalogEpoch: string;
  catalogCounter: number;
  /** Set while a restore writes, so that one that was cut short is never served. */
  restoreUnfinished?: true;
}

export const MetaModel = defineModel<MetaRecord>('meta');
