import { dialNumber, displayPhone, whatsAppNumber } from '@delta/shared/rules/phones';
import { t } from 'i18next';
import { askToConfirm } from '../store/dialogs.store';
import { copyText, openLink } from './links.service';

export function callPhone(phone: string): Promise<void> {
  return openOrOfferCopy(`tel:${dialNumber(phone) ?? phone}`, displayPhone(phone));
}

export function openWhatsApp(phone: string, firstLine: string): Promise<void> {
  const number = whatsAppNumber(phone);
  return openOrOfferCopy(
    number && `https://wa.me/${number}?text=${encodeURIComponent(firstLine)}`,
    displayPhone(phone),
  );
}

export function writeEmail(address: string, subject: string, firstLine: string): Promise<void> {
  const recipient = encodeURIComponent(address).replace('%40', '@');
  return openOrOfferCopy(
    `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(firstLine)}`,
    address,
  );
}

/** Where no app takes the link, shows the number or address with a copy button. */
export async function openOrOfferCopy(url: string | null, shown: string): Promise<void> {
  if (url && (await openLink(url))) return;
  if (await askToConfirm({ title: shown, message: t('contact.unavailable'), confirmLabel: t('common.copy') }))
    await copyText(shown);
}
