import { deltaDay } from '@delta/shared/rules/deltaTime';
import type { Listing } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useIsCramped } from '../ui/textRoom';
import { ListingBadge } from './ListingBadge';

/** "Was US$ 16.000 · reduced yesterday", or null for a listing without a cut. */
export function useCutLine({ priceCut, currency }: Listing): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    priceCut &&
    t('market.cutFrom', { price: format.money(priceCut.previousPrice, currency), date: format.date(priceCut.at) })
  );
}

/** Price, title and dates. */
export function ListingSummary({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cutLine = useCutLine(listing);
  const { title, price, currency, condition, zone, status, createdAt, confirmedAt } = listing;
  const isConfirmed = status === 'active' && deltaDay(confirmedAt) !== deltaDay(createdAt);
  return (
    <Card className="gap-1">
      <Text variant="display" capped>
        {format.money(price, currency)}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <ListingBadge listing={listing} />
        {cutLine && (
          <Text variant="detail" className="shrink">
            {cutLine}
          </Text>
        )}
      </View>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text variant="detail">
        {dotted(t(`condition.${condition}`), zone, t('listing.posted', { date: format.date(createdAt) }))}
      </Text>
      {isConfirmed && (
        <Text variant="detail" className="text-success">
          {t('listing.confirmed', { date: format.date(confirmedAt) })}
        </Text>
      )}
    </Card>
  );
}

export function ListingSpecs({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const { boatType, lengthM, year, engine, engineHours } = listing;
  const specs = [
    { label: t('listingField.boatType'), value: boatType && format.boatType(boatType) },
    { label: t('listingField.length'), value: lengthM && `${format.number(lengthM)} m` },
    { label: t('listingField.year'), value: year },
    { label: t('listingField.engine'), value: engine },
    { label: t('listingField.engineHours'), value: engineHours !== null && format.number(engineHours) },
  ].filter((spec) => spec.value);
  if (!specs.length) return null;
  return (
    <Section title={t('listing.details')} accent="teal">
      <Card className="flex-row flex-wrap">
        {specs.map(({ label, value }) => (
          <View key={label} accessible className={isCramped ? 'w-full' : 'min-w-28 grow basis-2/5'}>
            <Text variant="caption">{label}</Text>
            <Text variant="strong">{value}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
