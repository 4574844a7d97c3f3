import { lazy, useState, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

const PRELOAD_AFTER_MS = 3000;
const loaders: (() => Promise<unknown>)[] = [];

/** Like `lazy`, but a screen that is already loaded draws at once, and one that failed to load can be tried again. */
export function lazyScreen<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let current: ComponentType<Props> = lazy(load);

  async function load(): ReturnType<typeof importScreen> {
    try {
      const screen = await importScreen();
      current = screen.default;
      return screen;
    } catch (error) {
      // After React has shown this failure: swapping at once would make it retry without end.
      setTimeout(() => (current = lazy(load)), 500);
      throw error;
    }
  }
  loaders.push(load);

  return function LazyScreen(props: Props): ReactElement {
    const [Screen] = useState(() => current);
    return <Screen {...props} />;
  };
}

/** In a browser, fetches the other screens once the first has settled. Returns a function that calls it off. */
export function preloadScreens(): () => void {
  if (Platform.OS !== 'web') return () => {};
  const timer = setTimeout(async () => {
    for (const load of loaders) await load().catch(() => {});
  }, PRELOAD_AFTER_MS);
  return () => clearTimeout(timer);
}
