import { distanceKm, type Point } from '@delta/shared/rules/geo';
import type { BusinessDetail } from '@delta/shared/schemas/business';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import { RowCard } from '../ui/Card';
import { CallButton } from './ContactButtons';
import { Standing } from './Standing';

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
  const { id, name, category, zone, lat, lng } = business;
  const phone = business.phone ?? business.messageNumber;
  const distance = from && lat !== null && lng !== null && format.distance(distanceKm(from, { lat, lng }));
  return (
    <RowCard
      {...CATEGORY_LOOKS[category]}
      title={name}
      subtitle={dotted(t(`category.${category}`), whereabouts ?? zone, distance && distance.replace(' ', '\u00a0'))}
      onPress={onPress ?? (() => navigation.navigate('Business', { id }))}
      trailing={phone && !onPress && <CallButton name={name} phone={phone} />}
      footer={footer}
    >
      <Standing business={business} />
      {children}
    </RowCard>
  );
}
