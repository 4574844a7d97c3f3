export const REPORTABLE_TYPES = ['listing', 'review', 'reply', 'business'] as const;
export type ReportableType = (typeof REPORTABLE_TYPES)[number];

export const MODERATED_TYPES = [...REPORTABLE_TYPES, 'claim'] as const;
export type ModeratedType = (typeof MODERATED_TYPES)[number];

export const MODERATION_ACTIONS = ['approve', 'reject', 'hide', 'restore', 'dismiss'] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** The reasons that the app offers. A report's reason is free text; these are stored as keys and translated. */
export const REPORT_REASONS = {
  listing: ['scam', 'unavailable', 'wrong_details', 'offensive', 'other'],
  review: ['fake', 'offensive', 'personal_data', 'spam', 'other'],
  reply: ['offensive', 'personal_data', 'spam', 'other'],
  business: ['closed', 'misplaced', 'wrong_details', 'duplicate', 'offensive', 'other'],
} as const satisfies Record<ReportableType, readonly string[]>;

const REPORTS_THAT_HIDE = 3;
const NEW_ACCOUNT_DAYS = 7;

/** Stands for the status that a hidden item had before. */
const EARLIER = 'earlier';

type Lifecycle = Record<string, Partial<Record<ModerationAction, string>>>;

const HIDDEN = { restore: EARLIER, hide: 'hidden', dismiss: 'hidden' };
const COMMENT: Lifecycle = {
  visible: { dismiss: 'visible', hide: 'hidden' },
  hidden: { ...HIDDEN, restore: 'visible' },
};

/** Status, then action, then the status that it leads to. */
const LIFECYCLES: Record<ModeratedType, Lifecycle> = {
  business: {
    pending: { approve: 'approved', reject: 'rejected', hide: 'hidden' },
    approved: { dismiss: 'approved', hide: 'hidden' },
    rejected: { hide: 'hidden' },
    hidden: HIDDEN,
  },
  listing: {
    active: { dismiss: 'active', hide: 'hidden' },
    paused: { dismiss: 'paused', hide: 'hidden' },
    sold: { dismiss: 'sold', hide: 'hidden' },
    hidden: HIDDEN,
  },
  review: COMMENT,
  reply: COMMENT,
  claim: { pending: { approve: 'approved', reject: 'rejected' } },
};

/** Where nothing says what a hidden item was, it comes back as one that is not yet public. */
const CAUTIOUS_STATUS: Partial<Record<ModeratedType, string>> = { business: 'pending', listing: 'paused' };

export interface Standing {
  status: string;
  statusBeforeHidden?: string;
  /** Whether it has reports that no moderator has answered. */
  isReported: boolean;
}

/** Undefined where the action is not allowed. One that keeps the status only answers reports, so it needs some. */
export function statusAfter(type: ModeratedType, standing: Standing, action: ModerationAction): string | undefined {
  const next = LIFECYCLES[type][standing.status]?.[action];
  if (next === EARLIER) return standing.statusBeforeHidden ?? CAUTIOUS_STATUS[type];
  return next === standing.status && !standing.isReported ? undefined : next;
}

export function allowedActions(type: ModeratedType, standing: Standing): ModerationAction[] {
  return MODERATION_ACTIONS.filter((action) => statusAfter(type, standing, action) !== undefined);
}

/** Whether reports hide a listing. Those of users whom a moderator has overruled about it do not count. */
export function reportsHide(reporterIds: readonly string[], overruledIds: readonly string[] = []): boolean {
  return reporterIds.filter((id) => !overruledIds.includes(id)).length >= REPORTS_THAT_HIDE;
}

/** An account this young is marked in the queue. */
export function isNewAccount(ageInDays: number): boolean {
  return ageInDays < NEW_ACCOUNT_DAYS;
}
