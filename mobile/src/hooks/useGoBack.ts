import { useNavigation } from '@react-navigation/native';

/** Leaves the screen. One opened straight from a link goes to Home. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Tabs', { screen: 'Home' }));
}
