import { DELTA_CENTRE, DELTA_REGION } from '@delta/shared/rules/geo';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, Text, View } from 'react-native';

/** The map interface as a static list of its pins, with the whole Delta in view. */
export function DeltaMap({ pins, onPinPress, onViewChange }) {
  const reportView = useEffectEvent(() => onViewChange?.({ ...DELTA_CENTRE, zoom: 9 }, DELTA_REGION));
  useEffect(() => void reportView(), []);
  return (
    <View testID="map">
      {pins.map((pin) => (
        <Pressable key={pin.id} testID={`pin-${pin.id}`} onPress={() => onPinPress?.(pin.id)}>
          <Text>{`📍 ${pin.label}`}</Text>
        </Pressable>
      ))}
    </View>
  );
}
