import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { dotted } from '../i18n/format';
import { useSession } from '../store/session.store';
import { useTheme } from '../theme/useTheme';
import { preloadScreens } from './lazyScreen';
import { linking } from './linking';
import { ScreenGate } from './ScreenGate';
import { SCREENS, STACK_NAMES, TAB_NAMES, type StackParams, type TabParams } from './screens';
import { TabBar } from './TabBar';
import { useDirectoryAhead } from './useDirectoryAhead';
import { withoutReordering } from './withoutReordering';

export const navigator = createNavigationContainerRef<StackParams>();

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere would go back, so dragging a map to the right would leave its screen.
  fullScreenGestureEnabled: false,
  // Otherwise a browser gives a covered screen no size, and its list, finding that every row fits, draws them all.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

function screenFor(name: keyof typeof SCREENS): {
  component: ComponentType<object>;
  layout(props: { children: ReactElement }): ReactElement;
} {
  const entry = SCREENS[name];
  return {
    component: entry.component as ComponentType<object>,
    layout: ({ children }) => <ScreenGate entry={entry}>{children}</ScreenGate>,
  };
}

function Tabs(): ReactElement {
  const isAhead = useDirectoryAhead();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{ lazy: !(isAhead && name === 'Directory') }}
          {...screenFor(name)}
        />
      ))}
    </Tab.Navigator>
  );
}

export function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const hasExpired = useSession(({ user, token }) => user !== null && token === null);
  const [isReady, setReady] = useState(false);
  useEffect(() => preloadScreens(), []);
  useEffect(() => {
    if (isReady && hasExpired) askToSignIn();
  }, [isReady, hasExpired]);
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      onReady={() => setReady(true)}
      documentTitle={{ formatter: (options) => dotted(...new Set([options?.title, t('common.appName')])) }}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page, card: colors.card },
      }}
    >
      <Stack.Navigator UNSTABLE_router={withoutReordering} screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {STACK_NAMES.map((name) => (
          // One screen for each record, so that going from a business to another and back works.
          <Stack.Screen
            key={name}
            name={name}
            getId={({ params }) => (params as { id?: string } | undefined)?.id}
            {...screenFor(name)}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Opens sign-in over whatever is showing, so that a half-filled form stays as it is. Never over an emergency. */
function askToSignIn(): void {
  if (navigator.getCurrentRoute()?.name !== 'Emergency') navigator.navigate('SignIn');
}
