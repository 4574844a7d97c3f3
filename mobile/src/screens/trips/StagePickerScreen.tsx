import { isFull, isRoundTrip, type Stop } from '@delta/shared/rules/tripStages';
import { MAX_STAGES } from '@delta/shared/schemas/trip';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/trips/MissingRecord';
import { StopFromPin, StopsFromList, StopsFromMap } from '../../components/trips/StopSources';
import { PillSwitcher } from '../../components/ui/PillSwitcher';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useStoredTrip } from '../../hooks/useStoredTrip';
import type { ScreenProps } from '../../navigation/screenTable';
import { addStopToTrip } from '../../services/trips.service';
import { showToast } from '../../store/dialogs.store';
import type { TripsParams } from '.';

const SOURCES = [
  { value: 'list', icon: ListIcon },
  { value: 'map', icon: MapIcon },
  { value: 'pin', icon: MapPin },
] as const;

export default function StagePickerScreen({ route }: ScreenProps<TripsParams['StagePicker']>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { id } = route.params;
  const trip = useStoredTrip(id);
  const [source, setSource] = useState<(typeof SOURCES)[number]['value']>('list');
  const [typed, setTyped] = useState('');
  const hasPicked = useRef(false);
  const [pick] = useAction(async (stop: Stop) => {
    // The screen can still be tapped while it slides away.
    if (hasPicked.current) return;
    if (trip && isFull(trip.stages)) return showToast(t('trips.full', { max: MAX_STAGES }));
    hasPicked.current = true;
    goBack();
    await addStopToTrip(id, stop);
  });
  if (!trip) return <MissingRecord title={t('tripRoute.addStop')} />;
  const previous = trip.stages.at(isRoundTrip(trip.stages) ? -2 : -1);
  return (
    <Screen
      title={t('tripRoute.addStop')}
      subtitle={trip.name}
      scrolls={false}
      headerContent={
        <>
          <PillSwitcher
            label={t('tripPicker.source')}
            options={SOURCES.map((option) => ({ ...option, label: t(`tripPicker.${option.value}`) }))}
            value={source}
            onChange={setSource}
          />
          {source === 'list' && <SearchBar label={t('tripPicker.search')} value={typed} onChangeText={setTyped} />}
        </>
      }
    >
      {source === 'list' && (
        <StopsFromList typed={typed} from={previous} onPick={pick} onFreePin={() => setSource('pin')} />
      )}
      {source === 'map' && <StopsFromMap from={previous} onPick={pick} />}
      {source === 'pin' && <StopFromPin onPick={pick} />}
    </Screen>
  );
}
