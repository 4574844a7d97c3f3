import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allowedActions, MODERATION_ACTIONS, reportsHide, statusAfter } from '../src/rules/moderation';

test.each([
  ['business', 'pending', false, ['approve', 'reject', 'hide']],
  ['business', 'approved', false, ['hide']],
  ['business', 'approved', true, ['hide', 'dismiss']],
  ['business', 'hidden', false, ['restore']],
  ['listing', 'sold', false, ['hide']],
  ['listing', 'hidden', true, ['hide', 'restore', 'dismiss']],
  ['review', 'visible', true, ['hide', 'dismiss']],
  ['reply', 'hidden', false, ['restore']],
  ['claim', 'pending', false, ['approve', 'reject']],
])('a %s that is %s (reported: %s) allows %j', (type, status, isReported, actions) => {
  expect(allowedActions(type, { status, isReported })).toEqual(actions);
});

test.each([
  ['business', ['pending', 'approved', 'rejected']],
  ['listing', ['active', 'paused', 'sold']],
  ['review', ['visible']],
  ['reply', ['visible']],
])('hiding and restoring a %s returns it to the status that it had', (type, statuses) => {
  for (const status of statuses) {
    const hidden = statusAfter(type, { status, isReported: false }, 'hide');
    expect(statusAfter(type, { status: hidden, statusBeforeHidden: status, isReported: false }, 'restore')).toBe(
      status,
    );
  }
});

test('no run of actions makes a business public without its approval', () => {
  const actions = fc.constantFrom(...MODERATION_ACTIONS.filter((action) => action !== 'approve'));
  fc.assert(
    fc.property(fc.array(fc.tuple(actions, fc.boolean())), (steps) => {
      let [status, statusBeforeHidden] = ['pending', undefined];
      for (const [action, isReported] of steps) {
        const next = statusAfter('business', { status, statusBeforeHidden, isReported }, action) ?? status;
        if (next === 'hidden' && status !== 'hidden') statusBeforeHidden = status;
        status = next;
        expect(status).not.toBe('approved');
      }
    }),
  );
});

test('three reports hide a listing, not counting those of users already overruled', () => {
  expect(reportsHide(['a', 'b'])).toBe(false);
  expect(reportsHide(['a', 'b', 'c'])).toBe(true);
  expect(reportsHide(['a', 'b', 'c', 'd'], ['a', 'b'])).toBe(false);
  expect(reportsHide(['a', 'c', 'd', 'e'], ['a', 'b'])).toBe(true);
});
