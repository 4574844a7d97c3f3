import { distanceKm } from '@delta/shared/rules/geo';
import { AMENITIES, type Business } from '@delta/shared/schemas/business';
import Navigation from 'lucide-react-native/icons/navigation';
import Timer from 'lucide-react-native/icons/timer';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { usePosition } from '../../hooks/usePosition';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { AMENITY_ICONS } from './amenityIcons';
import { Fact } from './Fact';
import { usePassage } from './usePassage';
import { useRiverPhrase } from './useRiverPhrase';

/** A card with the river, the way there and the amenities. Nothing when none of them is known. */
export function PlaceFacts({ business }: { business: Business }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const position = usePosition();
  const river = useRiverPhrase(business);
  const passage = usePassage(business);
  const present = AMENITIES.filter((amenity) => business.amenities[amenity]);
  const absent = AMENITIES.filter((amenity) => business.amenities[amenity] === false);
  if (!river && !position && !present.length && !absent.length) return null;
  return (
    <Card>
      {river && <Fact icon={Waves} text={river} />}
      {position && (
        <Fact
          icon={Navigation}
          text={t('places.distance', { distance: format.distance(distanceKm(position, business)) })}
        />
      )}
      {passage && <Fact icon={Timer} text={t('places.passageIn', passage)} />}
      {present.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {present.map((amenity) => (
            <View key={amenity} className="max-w-full flex-row items-center gap-1.5 rounded-full bg-tint px-3 py-1.5">
              <Icon icon={AMENITY_ICONS[amenity]} size={16} />
              <Text variant="label" className="shrink">
                {t(`amenity.${amenity}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {absent.length > 0 && (
        <Text variant="detail">{absent.map((amenity) => t(`places.lacks.${amenity}`)).join(' · ')}</Text>
      )}
    </Card>
  );
}
