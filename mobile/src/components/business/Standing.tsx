import type { BusinessDetail } from '@delta/shared/schemas/business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../ui/Badge';
import { OpeningLine } from './OpeningLine';
import { RatingLine } from './RatingLine';

/** The rating, beside whether it is open or, if it is not public, its state. */
export function Standing({ business }: { business: BusinessDetail }): ReactElement {
  const { t } = useTranslation();
  const { status, hours } = business;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <RatingLine rating={business} />
      {status === 'approved' ? (
        <OpeningLine hours={hours} />
      ) : (
        <Badge tone={status === 'pending' ? 'warning' : 'danger'} label={t(`businessStatus.${status}`)} />
      )}
    </View>
  );
}
