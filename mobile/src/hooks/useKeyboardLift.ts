import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';

/**
 * How far the keyboard reaches above the bottom safe area. For what floats over a screen, where `KeyboardAvoidingView`
 * fails: it measures itself against its parent, and misses a keyboard that was open before it.
 */
export function useKeyboardLift(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(() => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        setHeight(event.endCoordinates.height),
      ),
      // iOS counts the keyboard as visible until it has finished leaving.
      Keyboard.addListener('keyboardWillHide', () => setHeight(0)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  // Android's figure already leaves out the navigation bar.
  return IS_IOS ? Math.max(0, height - bottom) : height;
}
