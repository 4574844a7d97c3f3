import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';
import { newId } from '../services/ids';

/**
 * Going to a record that is already open further down moves its screen to the top, after which the native stack stops
 * taking touches: a known fault of react-native-screens. Under a new key it is a new screen, and nothing moves.
 */
export function withoutReordering<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options) as State | null;
      const below = next?.routes.slice(0, -1) ?? [];
      const top = next?.routes.at(-1);
      const hasMovedUp = top && state.routes.slice(0, below.length).some(({ key }) => key === top.key);
      return hasMovedUp ? { ...(next as State), routes: [...below, { ...top, key: `${top.name}-${newId()}` }] } : next;
    },
  };
}
