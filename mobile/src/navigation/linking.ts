import type { LinkingOptions } from '@react-navigation/native';
import { SERVER_URL } from '../services/serverAddress';
import { SCREENS, STACK_NAMES, TAB_NAMES, type StackParams } from './screens';

const pathsOf = (names: readonly (keyof typeof SCREENS)[]): Record<string, string> =>
  Object.fromEntries(names.map((name) => [name, SCREENS[name].path]));

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['deltanautico://', SERVER_URL].filter(Boolean),
  // With the tabs under any linked screen, Back always has somewhere to go.
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(TAB_NAMES) }, ...pathsOf(STACK_NAMES) } },
};
