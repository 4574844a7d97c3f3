import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, deltaDay } from '../src/rules/deltaTime';
import { documentStatus, documentTypeIn } from '../src/rules/documents';

test.each([
  ['yesterday', '2027-01-14', 'expired'],
  ['today', '2027-01-15', 'expiring'],
  ['in 30 days', '2027-02-14', 'expiring'],
  ['in 31 days', '2027-02-15', 'valid'],
  ['never', null, 'valid'],
])('a document expiring %s', (_, expiresOn, status) => {
  expect(documentStatus(expiresOn, '2027-01-15')).toBe(status);
});

test('at 22:00 in the Delta, a document that expires that day has not expired', () => {
  expect(documentStatus('2027-01-15', deltaDay('2027-01-15T22:00:00-03:00'))).toBe('expiring');
});

test('the status depends only on the days left, on any day and at any hour', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), fc.integer({ min: -60, max: 60 }), (now, daysLeft) => {
      const expected = daysLeft < 0 ? 'expired' : daysLeft > 30 ? 'valid' : 'expiring';
      expect(documentStatus(deltaDay(now + daysLeft * DAY_MS), deltaDay(now))).toBe(expected);
    }),
  );
});

test.each([
  ['%PDF-1.7', 'application/pdf'],
  ['\xff\xd8\xff\xe1', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png'],
  ['<!doctype html>', undefined],
  ['\0\0\0\x18ftypheic', undefined],
  ['%PD', undefined],
  ['', undefined],
])('a file that starts with %j is %s', (start, type) => {
  expect(documentTypeIn(Buffer.from(start, 'latin1'))).toBe(type);
});
