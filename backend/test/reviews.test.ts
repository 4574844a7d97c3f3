import { describe, expect, test } from 'vitest';
import { businessInput } from '../../shared/test/factories';
import { ReviewModel } from '../src/models/review.model';
import { testServer } from './support/server';

const server = testServer();

async function aReviewable() {
  const owner = await server.newUser();
  const { id } = await server.approvedBusiness(owner);
  const path = `/businesses/${id}`;
  return {
    owner,
    id,
    review: (author, stars, comment?) => author.put(`${path}/review`, { stars, comment }),
    own: `${path}/review`,
    list: async (query = '', reader = server.guest) => reader.get(`${path}/reviews${query}`),
    async rating() {
      const { ratingAvg, ratingCount, starCounts } = await server.guest.get(path);
      // The owner's view comes from the database, the guest's from the read model.
      expect(await owner.get(path)).toMatchObject({ ratingAvg, ratingCount, starCounts });
      return { ratingAvg, ratingCount, starCounts };
    },
  };
}

const newUsers = (count) => Promise.all(Array.from({ length: count }, () => server.newUser()));

async function moderate(targetType, id, action) {
  await (await server.newModerator()).post(`/moderation/${targetType}/${id}`, { action });
}

describe('ratings', () => {
  test('stay exact under 100 simultaneous reviews, then under simultaneous edits and deletions', async () => {
    const [business, neighbour] = [await aReviewable(), await aReviewable()];
    const authors = await newUsers(100);

    await Promise.all(
      authors.flatMap((author, index) => [business.review(author, (index % 5) + 1), neighbour.review(author, 2)]),
    );
    expect(await business.rating()).toEqual({ ratingAvg: 3, ratingCount: 100, starCounts: [20, 20, 20, 20, 20] });
    expect(await neighbour.rating()).toEqual({ ratingAvg: 2, ratingCount: 100, starCounts: [0, 100, 0, 0, 0] });

    await Promise.all(
      authors.map((author, index) => (index % 4 ? business.review(author, 5) : author.delete(business.own))),
    );
    expect(await business.rating()).toEqual({ ratingAvg: 5, ratingCount: 75, starCounts: [0, 0, 0, 0, 75] });
  });

  test('twenty reviews whose stars sum to 87 make 4.4', async () => {
    const business = await aReviewable();
    await Promise.all((await newUsers(20)).map((author, index) => business.review(author, index < 7 ? 5 : 4)));

    expect(await business.rating()).toMatchObject({ ratingAvg: 4.4, ratingCount: 20 });
  });

  test('reach phones as a change of the catalogue', async () => {
    const business = await aReviewable();
    const { version } = await server.guest.get('/catalog');
    await business.review(await server.newUser(), 4);

    const update = await server.guest.get(`/catalog?since=${version}`);

    expect(update).toMatchObject({ full: false, businesses: [{ id: business.id, ratingAvg: 4, ratingCount: 1 }] });
  });

  test('a refusal among simultaneous reviews costs the others nothing', async () => {
    const business = await aReviewable();
    const [first, second] = await newUsers(2);
    const pending = await second.post('/businesses', businessInput());

    const replies = await Promise.all([
      first.send('PUT', business.own, { stars: 5 }),
      business.owner.send('PUT', business.own, { stars: 5 }),
      first.send('PUT', `/businesses/${pending.id}/review`, { stars: 5 }),
      first.send('PUT', '/businesses/missing/review', { stars: 5 }),
      second.send('PUT', business.own, { stars: 4 }),
    ]);

    expect(replies.map(({ status }) => status)).toEqual([200, 403, 404, 404, 200]);
    expect(replies[1].body.error.code).toBe('own_business');
    expect(await business.rating()).toMatchObject({ ratingAvg: 4.5, ratingCount: 2 });
  });
});

describe('one review each', () => {
  test('a repeated save is the same review and no edit; a changed one is an edit', async () => {
    const business = await aReviewable();
    const author = await server.newUser();

    const saves = await Promise.all(Array.from({ length: 5 }, () => business.review(author, 3, 'Correcto')));
    const retried = await business.review(author, 3, ' Correcto ');
    for (const save of saves) expect(save).toEqual(retried);
    expect(retried.updatedAt).toBe(retried.createdAt);

    const edited = await business.review(author, 5);
    expect(edited).toMatchObject({ id: retried.id, comment: null, createdAt: retried.createdAt });
    expect(edited.updatedAt > edited.createdAt).toBe(true);
    expect(await business.rating()).toEqual({ ratingAvg: 5, ratingCount: 1, starCounts: [0, 0, 0, 0, 1] });
  });

  test.each([
    [{ stars: 0 }, { stars: 'stars_required' }],
    [{ stars: 6 }, { stars: 'stars_required' }],
    [{ stars: 4.5 }, { stars: 'invalid' }],
    [{}, { stars: 'required' }],
    [{ stars: 4, comment: 'a'.repeat(501) }, { comment: 'too_long' }],
  ])('bad input %# is refused by field', async (body, fields) => {
    const reply = await (await server.newUser()).send('PUT', (await aReviewable()).own, body);

    expect([reply.status, reply.body.error.fields]).toEqual([422, fields]);
  });

  test('a comment is stored as typed, whatever it looks like', async () => {
    const business = await aReviewable();
    await business.review(await server.newUser(), 4, '$stars <b>{{name}}</b>');

    expect((await business.list()).items[0].comment).toBe('$stars <b>{{name}}</b>');
  });
});

describe('a hidden review', () => {
  async function aHiddenReview() {
    const business = await aReviewable();
    const author = await server.newUser();
    const { id } = await business.review(author, 1, 'Un insulto');
    await moderate('review', id, 'hide');
    return { business, author, id };
  }

  test('leaves the business unrated, and is seen only by its author', async () => {
    const { business, author } = await aHiddenReview();

    expect(await business.rating()).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
    expect((await business.list('', business.owner)).items).toEqual([]);
    expect((await author.get('/me/reviews')).items).toMatchObject([{ status: 'hidden', comment: 'Un insulto' }]);
  });

  test('stays hidden when edited, and counts with its new stars once restored', async () => {
    const { business, author, id } = await aHiddenReview();

    expect(await business.review(author, 3)).toMatchObject({ status: 'hidden', stars: 3 });
    expect(await business.rating()).toMatchObject({ ratingCount: 0 });

    await moderate('review', id, 'restore');
    expect(await business.rating()).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
  });

  test('loses its words when deleted, and writing again does not bring it back', async () => {
    const { business, author, id } = await aHiddenReview();

    await author.delete(business.own);
    expect(await author.get(business.own)).toBeNull();
    expect((await author.get('/me/reviews')).items).toEqual([]);
    expect(JSON.stringify(await ReviewModel.findById(id).lean())).not.toContain('insulto');

    expect(await business.review(author, 1, 'Otro insulto')).toMatchObject({ status: 'hidden' });
    expect((await business.list()).items).toEqual([]);
    expect(await business.rating()).toMatchObject({ ratingCount: 0 });
  });
});

describe('the list', () => {
  test.each([
    ['newest', [6, 5, 4, 3, 2, 1, 0]],
    ['best', [5, 4, 1, 6, 3, 0, 2]],
    ['worst', [2, 6, 3, 0, 5, 4, 1]],
  ])('pages through %s first, without repeats while others write', async (sort, expected) => {
    const business = await aReviewable();
    for (const [index, stars] of [3, 5, 1, 3, 5, 5, 3].entries()) {
      await business.review(await server.newUser(), stars, String(index));
    }

    let page = await business.list(`?sort=${sort}&limit=2`);
    await business.review(await server.newUser(), sort === 'worst' ? 1 : 5, 'later');
    const seen = [...page.items];
    while (page.nextCursor) {
      page = await business.list(`?sort=${sort}&limit=2&cursor=${page.nextCursor}`);
      seen.push(...page.items);
    }

    expect(seen.map(({ comment }) => Number(comment))).toEqual(expected);
  });

  test("leaves public view with its business, and so does the business's name", async () => {
    const business = await aReviewable();
    const author = await server.newUser();
    await business.review(author, 4);
    await moderate('business', business.id, 'hide');

    expect((await author.send('GET', `${business.own}s`)).status).toBe(404);
    expect((await author.get('/me/reviews')).items).toMatchObject([{ businessName: null }]);
  });
});

describe("the owner's reply", () => {
  async function aReply() {
    const business = await aReviewable();
    const author = await server.newUser();
    const { id } = await business.review(author, 2, 'Tardó');
    const answer = (comment) => business.owner.put(`/reviews/${id}/reply`, { comment });
    await answer('Perdón');
    const shown = async (reader?) => (await business.list('', reader)).items[0];
    return { business, author, id, answer, shown };
  }

  test("is one, survives the review's edits, and does not mark the review as edited", async () => {
    const { business, author, answer, shown } = await aReply();
    await answer('Perdón por la demora');
    const review = await shown();
    expect(review.updatedAt).toBe(review.createdAt);

    await business.review(author, 4);

    expect(await shown()).toMatchObject({ stars: 4, reply: { comment: 'Perdón por la demora' } });
  });

  test('once hidden comes back neither by editing nor by writing it anew', async () => {
    const { business, author, id, answer, shown } = await aReply();
    await moderate('reply', id, 'hide');

    await answer('Editada');
    expect((await shown()).reply).toBeNull();
    await business.owner.delete(`/reviews/${id}/reply`);
    await answer('Nueva');

    expect((await shown()).reply).toBeNull();
    expect((await author.get(business.own)).reply).toBeNull();
    expect((await shown(business.owner)).reply).toMatchObject({ comment: 'Nueva', status: 'hidden' });
  });
});
