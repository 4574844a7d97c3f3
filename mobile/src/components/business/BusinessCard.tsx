import { distanceKm, type Point } from '@delta/shared/rules/geo';
import type { BusinessDetail } from '@delta/shared/schemas/business';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import { Badge } from '../ui/Badge';
import { RowCard } from '../ui/Card';
import { CallButton } from './ContactButtons';
import { OpeningLine } from './OpeningLine';
import { RatingLine } from './RatingLine';

interface Props {
  business: BusinessDetail;
  /** Where to measure its distance from. */
  from?: Point | null;
  /** Replaces the zone. */
  whereabouts?: string;
  /** Replaces opening the business. */
  onPress?(): void;
  footer?: ReactNode;
}

export function BusinessCard({
  business,
  from,
  whereabouts,
  onPress,
  footer,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, name, category, zone, lat, lng, status, hours } = business;
  const phone = business.phone ?? business.messageNumber;
  const distance = from && lat !== null && lng !== null && format.distance(distanceKm(from, { lat, lng }));
  return (
    <RowCard
      {...CATEGORY_LOOKS[category]}
      title={name}
      subtitle={dotted(t(`category.${category}`), whereabouts ?? zone, distance)}
      onPress={onPress ?? (() => navigation.navigate('Business', { id }))}
      trailing={phone && !onPress && <CallButton name={name} phone={phone} />}
      footer={footer}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <RatingLine rating={business} />
        {status === 'approved' ? (
          <OpeningLine hours={hours} />
        ) : (
          <Badge tone={status === 'pending' ? 'warning' : 'danger'} label={t(`businessStatus.${status}`)} />
        )}
      </View>
      {children}
    </RowCard>
  );
}
