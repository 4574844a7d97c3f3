import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SortedList } from '../src/catalog/SortedList';

const number = fc.nat(2000);
// Runs of neighbours, long enough to split blocks and to empty them.
const run = fc.noBias(fc.record({ adds: fc.boolean(), from: number, length: fc.nat(900) }));
const question = fc.record({ after: fc.option(number), upTo: fc.option(number), traits: fc.nat(3), limit: number });

test('a sorted list answers as a sorted array would, through any additions and removals', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(run, question), { maxLength: 8 }), (steps) => {
      const list = new SortedList(
        (item) => [item],
        (item) => item % 4,
      );
      const held = new Set();
      for (const [{ adds, from, length }, { after, upTo, traits, limit }] of steps) {
        for (let item = from + length; item > from; item--) {
          if (adds && held.has(item)) continue;
          list[adds ? 'add' : 'remove'](item);
          held[adds ? 'add' : 'delete'](item);
        }
        const sorted = [...held].sort((a, b) => a - b);
        expect(list.take({ matches: () => true })).toEqual(sorted);

        const [low, high] = [after ?? -Infinity, upTo ?? Infinity];
        const inRange = sorted.filter((item) => item > low && item <= high);
        const matches = (item) => item % 5 > 0;
        const keyOf = (bound) => (bound === null ? undefined : [bound]);
        expect(list.take({ matches, traits, after: keyOf(after), upTo: keyOf(upTo) }, limit)).toEqual(
          inRange.filter((item) => (item & traits) === traits && matches(item)).slice(0, limit),
        );
        if (low <= high) expect(list.countBetween([low], [high])).toBe(inRange.length);
      }
    }),
  );
});
