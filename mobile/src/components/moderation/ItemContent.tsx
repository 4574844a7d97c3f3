import { displayPhone } from '@delta/shared/rules/phones';
import type { ManagedBusiness } from '@delta/shared/schemas/business';
import type { Claim, ModerationItem } from '@delta/shared/schemas/moderation';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dotted } from '../../i18n/format';
import { Notice } from '../ui/Badge';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { CallButton } from '../business/ContactButtons';

/** The words and pictures that a moderator is asked to judge. */
export function ItemContent({ item }: { item: ModerationItem }): ReactElement {
  const { t } = useTranslation();
  if (item.targetType === 'claim') return <ClaimContent claim={item.claim} business={item.business} />;
  if (item.targetType === 'business') {
    const { description, address, phone, messageNumber, email, photoUrls } = item.business;
    const numbers = [phone, messageNumber].map((number) => number && displayPhone(number));
    return (
      <>
        <Quote text={description} lines={6} />
        {(address ?? phone ?? messageNumber ?? email) && (
          <Text variant="detail">{dotted(address, ...new Set(numbers), email)}</Text>
        )}
        <Thumbnails urls={photoUrls} />
      </>
    );
  }
  if (item.targetType === 'listing') {
    return (
      <>
        <Quote text={item.listing.description} lines={6} />
        <Thumbnails urls={item.listing.photoUrls} />
      </>
    );
  }
  const { comment, reply, authorName } = item.review;
  if (item.targetType === 'review') return <Quote text={comment ?? t('moderation.noComment')} />;
  return (
    <>
      <Text variant="detail">
        {t('moderation.inReplyTo', { name: authorName, comment: comment ?? t('moderation.noComment') })}
      </Text>
      <Quote text={reply?.comment} />
    </>
  );
}

function ClaimContent({ claim, business }: { claim: Claim; business: ManagedBusiness }): ReactElement {
  const { t } = useTranslation();
  const listedPhone = business.phone ?? business.messageNumber;
  return (
    <>
      <Quote text={claim.message} />
      {listedPhone ? (
        <PhoneRow label={t('moderation.listedPhone')} phone={listedPhone} name={business.name} />
      ) : (
        <Notice tone="warning" message={t('moderation.noListedPhone')} />
      )}
      {claim.phone && <PhoneRow label={t('moderation.claimantPhone')} phone={claim.phone} />}
    </>
  );
}

function PhoneRow({ label, phone, name }: { label: string; phone: string; name?: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text variant="strong" selectable>
          {displayPhone(phone)}
        </Text>
      </View>
      <CallButton name={name ?? displayPhone(phone)} phone={phone} />
    </View>
  );
}

function Quote({ text, lines }: { text: string | null | undefined; lines?: number }): ReactElement | null {
  return text ? (
    <View className="rounded-control bg-page p-3">
      <Text numberOfLines={lines} className="text-sm">
        {text}
      </Text>
    </View>
  ) : null;
}

function Thumbnails({ urls }: { urls: string[] }): ReactElement | null {
  return urls.length ? (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url) => (
        <Photo key={url} url={url} icon={ImageIcon} className="h-20 w-20 rounded-control" />
      ))}
    </View>
  ) : null;
}
