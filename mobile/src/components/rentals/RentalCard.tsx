import { lowestPrices } from '@delta/shared/rules/fleet';
import type { Business } from '@delta/shared/schemas/business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { usePosition } from '../../hooks/usePosition';
import { dotted } from '../../i18n/format';
import { BusinessCard } from '../business/BusinessCard';
import { Text } from '../ui/Text';

export function RentalCard({ business }: { business: Business }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { fleet } = business;
  const capacity = Math.max(...fleet.map((item) => item.capacity));
  return (
    <BusinessCard business={business} from={usePosition()}>
      {fleet.length > 0 && (
        <Text variant="detail">
          {dotted(t('rentals.boats', { count: fleet.length }), t('rentals.capacity', { count: capacity }))}
        </Text>
      )}
      {lowestPrices(fleet).map(({ period, amount, currency }) => (
        <Text key={currency} variant="label" className="text-primary">
          {t(`rentals.from.${period}`, { price: format.money(amount, currency) })}
        </Text>
      ))}
    </BusinessCard>
  );
}
