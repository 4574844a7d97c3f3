/** Mail about moderation. Nothing waits for it, and a failure to send never undoes the deed. */
import { MINUTE_MS } from '@delta/shared/rules/deltaTime';
import type { ModeratedType, ModerationAction } from '@delta/shared/rules/moderation';
import type { Language } from '@delta/shared/schemas/common';
import type { QueryFilter } from 'mongoose';
import { logger } from '../config/logger';
import { settings } from '../config/settings';
import { UserModel, type UserRecord } from '../models/user.model';
import { sendMail } from './mail.service';
import { NOTIFICATION_TEXTS } from './notificationTexts';

interface DecisionNews {
  targetType: ModeratedType;
  action: Exclude<ModerationAction, 'dismiss'>;
  name: string;
  reason: string | null;
}

interface Letter {
  subject: string;
  paragraphs: (string | null | undefined)[];
}

const HOUR_MS = 60 * MINUTE_MS;
/** Past this, a burst of reports would only fill inboxes that already say to look at the queue. */
const MAX_ALERTS_PER_HOUR = 10;

let alertedAt: number[] = [];

/** Call when something joins the queue. */
export function notifyModerators(): void {
  alertedAt = alertedAt.filter((at) => at > Date.now() - HOUR_MS);
  if (alertedAt.length >= MAX_ALERTS_PER_HOUR) return;
  alertedAt.push(Date.now());
  const { PUBLIC_URL } = settings();
  mailUsers({ role: 'moderator' }, (language) => {
    const { subject, text } = NOTIFICATION_TEXTS[language].waiting;
    return { subject, paragraphs: [text, PUBLIC_URL && `${PUBLIC_URL}/moderation`] };
  });
}

export function notifyOfDecision(userId: string, { targetType, action, name, reason }: DecisionNews): void {
  const { PUBLIC_URL, CONTACT_EMAIL } = settings();
  mailUsers({ _id: userId }, (language) => {
    const texts = NOTIFICATION_TEXTS[language];
    const subject = texts.decisions[action](texts.items[targetType]);
    return {
      subject,
      paragraphs: [
        `${subject}: ${name}`,
        reason && `${texts.reason} ${reason}`,
        PUBLIC_URL && `${PUBLIC_URL}/profile`,
        CONTACT_EMAIL && `${texts.questions} ${CONTACT_EMAIL}`,
      ],
    };
  });
}

function mailUsers(filter: QueryFilter<UserRecord>, write: (language: Language) => Letter): void {
  if (!settings().SMTP_URL) return;
  UserModel.find({ ...filter, deletionRequestedAt: null }, 'email language')
    .lean()
    .then(async (users) => {
      for (const { email, language } of users) {
        const { subject, paragraphs } = write(language);
        const text = paragraphs.filter(Boolean).join('\n\n');
        await sendMail({ to: email, subject: `Delta Náutico: ${subject}`, text });
      }
    })
    .catch((err: unknown) => logger.error({ err }, 'A notification was not sent'));
}
