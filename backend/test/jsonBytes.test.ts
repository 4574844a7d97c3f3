import fc from 'fast-check';
import { expect, test } from 'vitest';
import { jsonBytes } from '../src/routes/jsonBytes';

const { value } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 4 },
    fc.jsonValue({ maxDepth: 1, stringUnit: 'grapheme' }),
    fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 1 })).map(Object.freeze),
    fc.array(fc.option(tie('value'), { nil: undefined }), { maxLength: 4 }),
    fc.dictionary(fc.string(), fc.option(tie('value'), { nil: undefined }), { maxKeys: 4 }),
  ),
}));

test('gives what JSON.stringify gives, the first time and from its cache', () => {
  fc.assert(
    fc.property(value, (body) => {
      expect([jsonBytes(body).toString(), jsonBytes(body).toString()]).toEqual([
        JSON.stringify(body),
        JSON.stringify(body),
      ]);
    }),
    { numRuns: 500 },
  );
});
