import AsyncStorage from '@react-native-async-storage/async-storage';
import { BusinessIndex } from '@delta/shared/catalog/BusinessIndex';
import { act, render, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { navigator } from '../../src/navigation/AppNavigator';
import { TAB_NAMES } from '../../src/navigation/screens';
import { http } from '../../src/services/api';
import { queryClient } from '../../src/services/queryClient';
import { catalogLoaded, useCatalog } from '../../src/store/catalog.store';
import { useDialogs } from '../../src/store/dialogs.store';
import { bulkRows } from '../../src/store/rows';
import { sessionLoaded, setSession } from '../../src/store/session.store';
import { createStandIn } from './standIn';

/** Mounts the whole app on an emptied device, against a stand-in that holds `world`, and returns the stand-in. */
export async function openApp({ reachable = true, ...world } = {}) {
  const standIn = createStandIn(world);
  standIn.reachable = reachable;
  http.defaults.adapter = standIn.adapter;
  await Promise.all([sessionLoaded, catalogLoaded]);
  await setSession({ user: null, token: null });
  await Promise.all([AsyncStorage.clear(), bulkRows.removeUnder('')]);
  queryClient.clear();
  useCatalog.setState({ businesses: new BusinessIndex(), version: null });
  useDialogs.setState({ question: null, toast: null });
  if (world.user) await setSession({ user: world.user, token: 'token' });
  render(<App />);
  await waitFor(() => expect(navigator.isReady()).toBe(true));
  return standIn;
}

export function goTo(screen, params?) {
  return act(async () =>
    TAB_NAMES.includes(screen)
      ? navigator.navigate('Tabs', { screen, params }, { pop: true })
      : navigator.navigate(screen, params),
  );
}
