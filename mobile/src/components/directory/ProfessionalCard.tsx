import type { Point } from '@delta/shared/rules/geo';
import type { Business } from '@delta/shared/schemas/business';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../i18n/format';
import { BusinessCard } from '../business/BusinessCard';
import { Text } from '../ui/Text';

export const ProfessionalCard = memo(function ProfessionalCard({
  business,
  from,
}: {
  business: Business;
  from: Point | null;
}): ReactElement {
  const { t } = useTranslation();
  const offers = dotted(business.comesToBoat && t('directory.comesToBoat'), business.specialities.join(', '));
  return (
    <BusinessCard business={business} from={from}>
      {offers ? (
        <Text variant="caption" numberOfLines={2}>
          {offers}
        </Text>
      ) : null}
    </BusinessCard>
  );
});
