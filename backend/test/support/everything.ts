import { randomUUID } from 'node:crypto';
import { businessInput, listingInput, tripInput } from '../../../shared/test/factories';
import { multipart } from './client';
import { newBoat, PDF } from './documents';
import { withMongo } from './environment';
import { jpegBytes } from './images';

/**
 * Has `user` leave a trace in every way that the API allows, each with the word `mark` in it.
 * `neighbour` owns the business and the listing that they review, save and report.
 */
export async function useEverything({ user, neighbour, moderator, mark }) {
  const once = () => ({ 'Idempotency-Key': randomUUID() });
  const photo = async () => (await user.post('/photos', multipart(await jpegBytes(64, 48)), once())).url;
  const decide = (type, id, action, reason?) => moderator.post(`/moderation/${type}/${id}`, { action, reason });
  async function approved(owner, fields) {
    const business = await owner.post('/businesses', businessInput(fields), once());
    await decide('business', business.id, 'approve');
    return business;
  }

  await user.patch('/me', { displayName: `${mark} Pérez`, dock: { name: `Muelle ${mark}`, lat: -34.4, lng: -58.57 } });
  const business = await approved(user, { category: 'rental', name: `Botes ${mark}`, photoUrls: [await photo()] });
  await user.patch(`/businesses/${business.id}`, { name: `Lanchas ${mark}` });
  const kayak = {
    name: mark,
    boatType: 'kayak',
    capacity: 2,
    priceDay: 9000,
    currency: 'ARS',
    photoUrl: await photo(),
  };
  await user.post(`/businesses/${business.id}/fleet`, kayak, once());
  const answered = await neighbour.put(`/businesses/${business.id}/review`, { stars: 3 });
  await user.put(`/reviews/${answered.id}/reply`, { comment: `Gracias de ${mark}` });

  const listing = await user.post(
    '/listings',
    listingInput({ title: `Velero ${mark}`, photoUrls: [await photo()] }),
    once(),
  );
  const withdrawn = await user.post('/listings', listingInput({ title: `Ancla ${mark}` }));
  await decide('listing', withdrawn.id, 'hide', `${mark} vende lo ajeno`);
  await user.delete(`/listings/${withdrawn.id}`);

  const boat = await newBoat(user, { name: `La ${mark}` });
  const paper = Buffer.concat([PDF, Buffer.from(mark)]);
  const document = await user.post(`/boats/${boat.id}/documents`, multipart(paper, { kind: 'licence' }), once());
  await user.put(`/trips/${randomUUID()}`, {
    ...tripInput({ name: `Salida ${mark}` }),
    editedAt: '2026-01-01T00:00:00Z',
  });

  const workshop = await approved(neighbour, {});
  const theirListing = await neighbour.post('/listings', listingInput());
  const review = await user.put(`/businesses/${workshop.id}/review`, { stars: 1, comment: `Opina ${mark}` });
  const report = { targetType: 'listing', targetId: theirListing.id, reason: `Denuncia ${mark}` };
  await user.post('/reports', report);
  await decide('listing', theirListing.id, 'dismiss');
  await user.post('/reports', report, once());
  await user.put(`/me/favorites/listing/${theirListing.id}`);
  await user.put(`/me/blocks/${neighbour.user.id}`, { name: 'Vecino' });

  await neighbour.put(`/me/favorites/listing/${listing.id}`);
  await neighbour.put(`/me/blocks/${user.user.id}`, { name: `${mark} Pérez` });
  await neighbour.post('/reports', { targetType: 'review', targetId: review.id, reason: `${mark} miente` });
  return { business, listing, boat, document, paper, workshop, theirListing };
}

/** Every record of every collection, by collection. */
export function dumpDatabase(environment) {
  return withMongo(environment, async (db) => {
    const read = async (collection) => [collection.collectionName, await collection.find().sort({ _id: 1 }).toArray()];
    return Object.fromEntries(await Promise.all((await db.collections()).map(read)));
  });
}

/** The collections in which any of the words appears, in a field or in a stored file's bytes. */
export async function collectionsMentioning(environment, words) {
  const textOf = (record) =>
    JSON.stringify(record) + (record.data ? Buffer.from(record.data.buffer).toString('latin1') : '');
  return Object.entries(await dumpDatabase(environment))
    .filter(([, records]) => records.map(textOf).some((text) => words.some((word) => text.includes(word))))
    .map(([name]) => name)
    .sort();
}
