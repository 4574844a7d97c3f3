import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecord } from '../../components/trips/MissingRecord';
import { TripPlanner } from '../../components/trips/TripPlanner';
import { Screen } from '../../components/ui/Screen';
import { Pending } from '../../components/ui/States';
import { useCatalogSource } from '../../hooks/useCatalogSource';
import { useNewTrip, type TripSuggestion } from '../../hooks/useNewTrip';
import type { ScreenProps } from '../../navigation/screenTable';
import { newId } from '../../services/ids';
import { useSyncedState } from '../../services/sync.service';
import { TripEditor } from '../../services/tripEditor';
import { storedTrip } from '../../services/trips.service';
import type { TripsParams } from '.';

export default function TripEditorScreen({ route }: ScreenProps<TripsParams['TripEditor']>): ReactElement {
  const { t } = useTranslation();
  const { id: linkedId, ...suggestion } = route.params ?? {};
  const [freshId] = useState(newId);
  const id = linkedId ?? freshId;
  const loaded = useSyncedState((state) => state.loaded);
  const isStored = useSyncedState((state) => Boolean(state.trips[id]?.content));
  const places = useCatalogSource([]);
  if (!loaded || (linkedId && !isStored)) return <MissingRecord title={t('trips.title')} />;
  if (suggestion.placeIds && !places.items) {
    return (
      <Screen title={t('trips.create')}>
        <Pending {...places} />
      </Screen>
    );
  }
  return <OpenTrip key={id} {...{ id, isStored, suggestion }} isLinked={linkedId !== undefined} />;
}

interface Props {
  id: string;
  isStored: boolean;
  isLinked: boolean;
  suggestion: TripSuggestion;
}

function OpenTrip({ id, isStored, isLinked, suggestion }: Props): ReactElement {
  const navigation = useNavigation();
  const startTrip = useNewTrip();
  const [editor] = useState(() => new TripEditor(id, storedTrip(id) ?? startTrip(suggestion)));
  useEffect(() => editor.follow(), [editor]);

  // Choosing places is already an edit. A blank trip is stored at its first change, so backing out leaves nothing.
  const hasPlaces = Boolean(suggestion.placeIds);
  useEffect(() => {
    if (hasPlaces && !editor.isStored()) editor.keep();
  }, [editor, hasPlaces]);

  // From then on the link names the trip, and a reload does not start another.
  useEffect(() => {
    if (isStored && !isLinked) navigation.dispatch(CommonActions.replaceParams({ id }));
  }, [navigation, id, isStored, isLinked]);

  return <TripPlanner editor={editor} isStored={isStored} />;
}
