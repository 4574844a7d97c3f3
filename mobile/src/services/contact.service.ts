import { dialNumber, displayPhone, whatsAppNumber } from '@delta/shared/rules/phones';
import { t } from 'i18next';
import { Platform } from 'react-native';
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

/** With no number, the messages app asks for one. Where there is no such app, the text is offered for copying. */
export async function writeSms(phone: string | null, text: string): Promise<void> {
  // iOS starts the body with "&" and Android with "?". A browser may be on either, and both take "?&".
  const separator = Platform.select({ ios: '&', android: '?', default: '?&' });
  const recipient = phone ? (dialNumber(phone) ?? phone) : '';
  if (await openLink(`sms:${recipient}${separator}body=${encodeURIComponent(text)}`)) return;
  const title = phone ? displayPhone(phone) : t('emergency.sms');
  if (await askToConfirm({ title, message: text, confirmLabel: t('common.copy') })) await copyText(text);
}

export function writeEmail(address: string, subject: string, firstLine: string): Promise<void> {
  const recipient = encodeURIComponent(address).replace('%40', '@');
  return openOrOfferCopy(
    `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(firstLine)}`,
    address,
  );
}

/** Where no app takes the link, shows the number or address with a copy button. */
async function openOrOfferCopy(url: string | null, shown: string): Promise<void> {
  if (url && (await openLink(url))) return;
  if (await askToConfirm({ title: shown, message: t('contact.unavailable'), confirmLabel: t('common.copy') }))
    await copyText(shown);
}
