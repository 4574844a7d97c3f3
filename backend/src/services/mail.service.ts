import { logger } from '../config/logger';
import { settings } from '../config/settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Sends plain text through SMTP_URL, and nothing without it. Never rejects: a failure is logged. */
export async function sendMail({ to, subject, text }: Mail): Promise<void> {
  const { SMTP_URL, CONTACT_EMAIL, PUBLIC_URL = 'http://localhost' } = settings();
  if (!SMTP_URL) return;
  const from = { name: 'Delta Náutico', address: CONTACT_EMAIL ?? `no-reply@${new URL(PUBLIC_URL).hostname}` };
  try {
    const { createTransport } = (await import('nodemailer')).default;
    await createTransport(SMTP_URL).sendMail({ from, to: { name: '', address: to }, subject, text });
  } catch (err) {
    logger.error({ err }, 'A mail could not be sent');
  }
}
