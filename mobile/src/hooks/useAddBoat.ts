import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useSyncedState } from '../services/sync.service';
import type { TripEditor } from '../services/tripEditor';

const boatIds = (): string[] => Object.keys(useSyncedState.getState().boats);

/** Returns a function that opens the boat editor. The boat saved there becomes the trip's. */
export function useAddBoat(editor: TripEditor): () => void {
  const navigation = useNavigation();
  const earlier = useRef<string[]>(undefined);
  useFocusEffect(
    useCallback(() => {
      const known = earlier.current;
      const boatId = known && boatIds().find((id) => !known.includes(id));
      earlier.current = undefined;
      if (boatId) editor.set({ boatId });
    }, [editor]),
  );
  return () => {
    earlier.current = boatIds();
    navigation.navigate('BoatEditor');
  };
}
