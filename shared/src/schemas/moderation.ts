import * as z from 'zod';
import { MODERATED_TYPES, MODERATION_ACTIONS, REPORTABLE_TYPES } from '../rules/moderation';
import { managedBusinessSchema } from './business';
import { idSchema, instantSchema } from './common';
import { optionalField, phoneField, requiredTextField, textField } from './fields';
import { managedListingSchema } from './listing';
import { pageOf, pageQueryFields } from './query';
import { reviewSchema } from './review';

export const MAX_REASON_LENGTH = 500;

const optionalNote = optionalField(textField(MAX_REASON_LENGTH));

export const reportInputSchema = z.object({
  targetType: z.enum(REPORTABLE_TYPES),
  /** A reply is named by the id of the review that it answers. */
  targetId: idSchema,
  reason: requiredTextField(MAX_REASON_LENGTH),
  comment: optionalNote,
});
export type ReportInput = z.output<typeof reportInputSchema>;

export const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema,
  targetType: z.enum(REPORTABLE_TYPES),
  targetId: idSchema,
  reason: z.string(),
  comment: z.string().nullable(),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const claimInputSchema = z.object({ message: optionalNote, phone: optionalField(phoneField) });
export type ClaimInput = z.output<typeof claimInputSchema>;

export const claimSchema = z.object({
  id: idSchema,
  businessId: idSchema,
  message: z.string().nullable(),
  phone: z.string().nullable(),
  createdAt: instantSchema,
});
export type Claim = z.infer<typeof claimSchema>;

export const targetSchema = z.object({ targetType: z.enum(MODERATED_TYPES), targetId: idSchema });
export type Target = z.infer<typeof targetSchema>;

export const decisionSchema = z
  .object({ action: z.enum(MODERATION_ACTIONS), reason: optionalNote })
  .refine(({ action, reason }) => action !== 'reject' || reason !== null, { path: ['reason'], message: 'required' });
export type Decision = z.output<typeof decisionSchema>;

export const outcomeSchema = targetSchema.extend({ status: z.string() });
export type Outcome = z.infer<typeof outcomeSchema>;

/** All that a moderator learns of an account. Its age makes a burst of throw-away accounts stand out. */
const personSchema = z.object({ displayName: z.string(), createdAt: instantSchema });
export type Person = z.infer<typeof personSchema>;

const itemFields = {
  id: z.string(),
  targetId: idSchema,
  status: z.string(),
  actions: z.array(z.enum(MODERATION_ACTIONS)),
  /** The owner, seller, reviewer or claimant. */
  author: personSchema.nullable(),
  reportCount: z.number(),
  /** The latest ones. */
  reports: z.array(
    reportSchema
      .pick({ id: true, reason: true, comment: true, createdAt: true })
      .extend({ reporter: personSchema.nullable() }),
  ),
};

const moderationItemSchema = z.discriminatedUnion('targetType', [
  z.object({ ...itemFields, targetType: z.literal('business'), business: managedBusinessSchema }),
  z.object({ ...itemFields, targetType: z.literal('listing'), listing: managedListingSchema }),
  z.object({ ...itemFields, targetType: z.enum(['review', 'reply']), review: reviewSchema, businessName: z.string() }),
  z.object({ ...itemFields, targetType: z.literal('claim'), claim: claimSchema, business: managedBusinessSchema }),
]);
export type ModerationItem = z.infer<typeof moderationItemSchema>;

export const moderationPageSchema = pageOf(moderationItemSchema).extend({ total: z.number().default(0) });
export type ModerationPage = z.infer<typeof moderationPageSchema>;

export const queueQuerySchema = z.object({ targetType: z.enum(MODERATED_TYPES).optional(), ...pageQueryFields });
export type QueueQuery = z.output<typeof queueQuerySchema>;

export const hiddenQuerySchema = queueQuerySchema.extend({ q: textField(100).default('') });
export type HiddenQuery = z.output<typeof hiddenQuerySchema>;

export const logEntrySchema = z.object({
  id: idSchema,
  /** Null for the command line, the server's own rules and deleted accounts. */
  actorName: z.string().nullable(),
  action: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  /** Null once the target is gone. A review goes by its business's name. */
  targetName: z.string().nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
  createdAt: instantSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;
