import { Pressable, Text, View } from 'react-native';

/** The map interface as a static list of its pins. */
export function DeltaMap({ pins, onPinPress }) {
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
