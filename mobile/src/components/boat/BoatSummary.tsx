import type { BoatInput } from '@delta/shared/schemas/boat';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBoatPhoto } from '../../hooks/useBoatPhoto';
import { useFormat } from '../../hooks/useFormat';
import { usePrivatePhotoUri } from '../../hooks/usePrivateFile';
import type { Kept } from '../../hooks/useSynced';
import { dotted } from '../../i18n/format';
import { SyncStatus } from '../trips/SyncStatus';
import { Notice } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';

export function BoatSummary({ boat }: { boat: Kept<BoatInput> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const photo = useBoatPhoto(boat);
  const { name, boatType, registration, lengthM, engine, fuelLph, cruiseKnots, tankLitres } = boat.content;
  const measure = (value: number | null, unit: string): string | null =>
    value === null ? null : `${format.number(value)} ${unit}`;
  const facts = [
    { label: t('boat.length'), value: measure(lengthM, 'm') },
    { label: t('boat.fuel'), value: measure(fuelLph, 'L/h') },
    { label: t('boat.speed'), value: measure(cruiseKnots, t('boat.knots')) },
    { label: t('boat.tank'), value: measure(tankLitres, 'L') },
    { label: t('boat.engine'), value: engine },
  ].filter((fact) => fact.value);
  const identity = dotted(format.boatType(boatType), registration);
  return (
    <Card className="gap-0 overflow-hidden p-0">
      <Photo
        url={usePrivatePhotoUri(photo)}
        icon={Sailboat}
        accent="teal"
        label={t('boat.photoOf', { name })}
        className={photo ? 'aspect-video w-full' : 'h-24'}
      />
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="title" role="heading" aria-level={2}>
              {name}
            </Text>
            {identity ? <Text variant="detail">{identity}</Text> : null}
          </View>
          <IconButton
            icon={Pencil}
            label={`${t('common.edit')}: ${name}`}
            onPress={() => navigation.navigate('BoatEditor', { id: boat.id })}
          />
        </View>
        <SyncStatus row={boat} />
        {facts.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {facts.map(({ label, value }) => (
              <View key={label} className="max-w-full grow rounded-control bg-page px-3 py-2">
                <Text variant="caption">{label}</Text>
                <Text variant="strong">{value}</Text>
              </View>
            ))}
          </View>
        )}
        {(fuelLph === null || cruiseKnots === null) && <Notice message={t('boat.lacksFuelData')} />}
      </View>
    </Card>
  );
}
