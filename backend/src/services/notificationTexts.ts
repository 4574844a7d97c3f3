import type { ModeratedType, ModerationAction } from '@delta/shared/rules/moderation';
import type { Language } from '@delta/shared/schemas/common';

interface Texts {
  waiting: { subject: string; text: string };
  items: Record<ModeratedType, string>;
  /** Each takes the words for the item. */
  decisions: Record<Exclude<ModerationAction, 'dismiss'>, (item: string) => string>;
  reason: string;
  questions: string;
}

export const NOTIFICATION_TEXTS: Record<Language, Texts> = {
  es: {
    waiting: {
      subject: 'Hay algo para moderar',
      text: 'Hay algo nuevo en la cola de moderación. La encontrás en la app, en Perfil.',
    },
    items: {
      business: 'tu negocio',
      listing: 'tu aviso',
      review: 'tu reseña',
      reply: 'tu respuesta',
      claim: 'tu pedido para administrar un negocio',
    },
    decisions: {
      approve: (item) => `Aprobamos ${item}`,
      reject: (item) => `No pudimos aprobar ${item}`,
      hide: (item) => `Ocultamos ${item}`,
      restore: (item) => `Restauramos ${item}`,
    },
    reason: 'Motivo:',
    questions: 'Si tenés dudas, escribinos a',
  },
  en: {
    waiting: {
      subject: 'Something waits for a moderator',
      text: 'There is something new in the moderation queue. You will find it in the app, under Profile.',
    },
    items: {
      business: 'your business',
      listing: 'your listing',
      review: 'your review',
      reply: 'your reply',
      claim: 'your claim to a business',
    },
    decisions: {
      approve: (item) => `We approved ${item}`,
      reject: (item) => `We could not approve ${item}`,
      hide: (item) => `We hid ${item}`,
      restore: (item) => `We restored ${item}`,
    },
    reason: 'Reason:',
    questions: 'If you have questions, write to',
  },
};
