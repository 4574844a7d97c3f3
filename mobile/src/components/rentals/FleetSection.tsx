import { pricesOf } from '@delta/shared/rules/fleet';
import type { BusinessDetail } from '@delta/shared/schemas/business';
import type { FleetItem } from '@delta/shared/schemas/fleet';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Photo } from '../ui/Photo';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function FleetSection({ business, editable }: { business: BusinessDetail; editable: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = (id?: string): void => navigation.navigate('FleetEditor', { businessId: business.id, id });
  return (
    <Section title={t('rentals.fleet')} accent="violet">
      {business.fleet.map((item) => (
        <FleetCard key={item.id} item={item} onEdit={editable ? () => edit(item.id) : undefined} />
      ))}
      {!business.fleet.length && <Text variant="detail">{t(editable ? 'rentals.noOwnFleet' : 'rentals.noFleet')}</Text>}
      {editable && <Button tone="dashed" icon={Plus} label={t('rentals.add')} onPress={edit} />}
    </Section>
  );
}

function FleetCard({ item, onEdit }: { item: FleetItem; onEdit?(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, boatType, capacity, photoUrl } = item;
  const prices = pricesOf(item);
  return (
    <Card className="p-3">
      <View className="flex-row items-center gap-3">
        <Photo url={photoUrl} icon={Ship} accent="violet" label={name} className="h-20 w-24 rounded-control" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{name}</Text>
          <Text variant="detail">{dotted(format.boatType(boatType), t('rentals.capacity', { count: capacity }))}</Text>
        </View>
        {onEdit && <IconButton icon={Pencil} label={t('business.editNamed', { name })} onPress={onEdit} />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {prices.map(({ period, amount, currency }) => (
          <View key={period} accessible className="grow rounded-control bg-page px-3 py-2">
            <Text variant="caption">{t(`rentals.period.${period}`)}</Text>
            <Text variant="label">{format.money(amount, currency)}</Text>
          </View>
        ))}
        {!prices.length && <Text variant="detail">{t('rentals.askPrice')}</Text>}
      </View>
    </Card>
  );
}
