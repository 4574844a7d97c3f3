import type { Point } from '@delta/shared/rules/geo';
import type { Waterway } from '@delta/shared/rules/rivers';
import type { BusinessInput } from '@delta/shared/schemas/business';

interface Located {
  /** How to find it in the file: "row 7" or "way/123". */
  where: string;
  name: string;
}

export type BusinessDetails = Partial<Omit<BusinessInput, 'name' | 'category' | 'lat' | 'lng'>>;

export interface BusinessEntry extends Located {
  kind: 'business';
  /** Stays the same from one import to the next. */
  key: string;
  source: string | null;
  category: BusinessInput['category'];
  pin: Point | null;
  /** Only what the file states. */
  details: BusinessDetails;
  /** What the file states but could not be read. */
  notes: string[];
}

export interface WaterwayEntry extends Located {
  kind: 'waterway';
  key: string;
  lines: Waterway['line'][];
}

export interface SkippedEntry extends Located {
  kind: 'skipped';
  reason: string;
}

/** One for each row or feature of a file. */
export type Entry = BusinessEntry | WaterwayEntry | SkippedEntry;

export interface Outcome extends Located {
  result: 'added' | 'updated' | 'unchanged' | 'skipped';
  /** Why it was skipped, or what to know about it. */
  notes: string[];
}

export function skipped({ where, name }: Located, reason: string): SkippedEntry {
  return { kind: 'skipped', where, name, reason };
}

export function outcome({ where, name }: Located, result: Outcome['result'], ...notes: string[]): Outcome {
  return { where, name, result, notes };
}
