import type { LogEntry } from '@delta/shared/schemas/moderation';
import type { Page, PageQuery } from '@delta/shared/schemas/query';
import { BusinessModel } from '../models/business.model';
import { EmergencyContactModel } from '../models/emergencyContact.model';
import { ListingModel } from '../models/listing.model';
import { LogEntryModel } from '../models/logEntry.model';
import { ReviewModel } from '../models/review.model';
import { peopleById } from './moderationItem.service';
import { mapPage, pageOfRecords } from './pageOfRecords';

/** Entries hold ids and names are looked up here, so that what a user deletes leaves the log too. */
export async function readLog(query: PageQuery): Promise<Page<LogEntry>> {
  const page = await pageOfRecords(LogEntryModel, {}, query);
  const [people, names] = await Promise.all([
    peopleById(page.items.flatMap(({ actorId, targetId }) => [actorId, targetId])),
    itemNames(page.items.map(({ targetId }) => targetId)),
  ]);
  return mapPage(
    page,
    ({ _id, actorId, action, targetType, targetId, details: { ownerId, ...details }, createdAt }) => ({
      id: _id,
      actorName: people.get(actorId)?.displayName ?? null,
      action,
      targetType,
      targetId,
      targetName: names.get(targetId) ?? people.get(targetId)?.displayName ?? null,
      details,
      createdAt,
    }),
  );
}

async function itemNames(ids: string[]): Promise<Map<string, string | undefined>> {
  const reviews = await ReviewModel.find({ _id: { $in: ids } }, 'businessId').lean();
  const [businesses, listings, contacts] = await Promise.all([
    BusinessModel.find({ _id: { $in: [...ids, ...reviews.map((review) => review.businessId)] } }, 'name').lean(),
    ListingModel.find({ _id: { $in: ids } }, 'title').lean(),
    EmergencyContactModel.find({ _id: { $in: ids } }, 'label').lean(),
  ]);
  const names = new Map<string, string | undefined>(businesses.map(({ _id, name }) => [_id, name]));
  for (const { _id, title } of listings) names.set(_id, title);
  for (const { _id, label } of contacts) names.set(_id, label);
  for (const { _id, businessId } of reviews) names.set(_id, names.get(businessId));
  return names;
}
