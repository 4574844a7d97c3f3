import { addOtherCost } from '@delta/shared/rules/tripStages';
import type { Stage, TripInput } from '@delta/shared/schemas/trip';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MissingRecord } from '../../components/trips/MissingRecord';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useCatalogSource } from '../../hooks/useCatalogSource';
import { useFormat } from '../../hooks/useFormat';
import { useGoBack } from '../../hooks/useGoBack';
import { useStoredTrip } from '../../hooks/useStoredTrip';
import { dotted } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { writeRecord } from '../../services/sync.service';
import { useCatalog } from '../../store/catalog.store';
import { showToast } from '../../store/dialogs.store';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import type { TripsParams } from '.';

const PERIODS = ['pricePerHour', 'priceHalfDay', 'priceDay'] as const;

export default function TripRentalScreen({ route }: ScreenProps<TripsParams['TripRental']>): ReactElement {
  const { t } = useTranslation();
  const { id, stageId } = route.params;
  const trip = useStoredTrip(id);
  const stage = trip?.stages.find((candidate) => candidate.id === stageId);
  return trip && stage ? <Offers {...{ id, trip, stage }} /> : <MissingRecord title={t('tripCosts.addRental')} />;
}

/** Every priced rental boat, nearest to the stage first. */
function Offers({ id, trip, stage }: { id: string; trip: TripInput; stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const catalog = useCatalog();
  const { lat, lng } = stage;
  const boats = useMemo(
    () =>
      catalog.businesses
        .select({ section: 'rentals', sort: 'distance', lat, lng }, 0)
        .flatMap(({ name, fleet }) => fleet.map((boat) => ({ ...boat, company: name })))
        .filter((boat) => PERIODS.some((period) => boat[period])),
    [catalog, lat, lng],
  );
  const [add] = useAction(async (price: number) => {
    goBack();
    await writeRecord('trips', id, addOtherCost(trip, stage.id, price));
    showToast(t('tripCosts.rentalAdded', { amount: format.money(price, trip.currency) }));
  });
  return (
    <Screen title={t('tripCosts.addRental')} subtitle={stage.label} scrolls={false}>
      <List
        source={useCatalogSource(boats)}
        empty={{ icon: KeyRound, title: t('tripCosts.noRentals') }}
        renderItem={(boat) => (
          <RowCard
            {...CATEGORY_LOOKS.rental}
            title={boat.name}
            subtitle={dotted(boat.company, format.boatType(boat.boatType))}
            footer={
              <View className="flex-row flex-wrap gap-2">
                {PERIODS.map((period) => {
                  const price = boat[period];
                  return price ? (
                    <Button
                      key={period}
                      compact
                      tone="tinted"
                      className="grow"
                      label={dotted(t(`tripCosts.${period}`), format.money(price, boat.currency))}
                      disabled={boat.currency !== trip.currency}
                      onPress={() => add(price)}
                    />
                  ) : null;
                })}
              </View>
            }
          >
            {boat.currency !== trip.currency && (
              <Text variant="detail" className="text-warning">
                {t('tripCosts.otherCurrency', { currency: boat.currency })}
              </Text>
            )}
          </RowCard>
        )}
      />
    </Screen>
  );
}
