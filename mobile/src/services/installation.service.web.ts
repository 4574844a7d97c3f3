import { t } from 'i18next';
import { showToast } from '../store/dialogs.store';
import { useInstallation } from '../store/installation.store';
import { coalesce } from './coalesce';

let registration: ServiceWorkerRegistration | undefined;

window.addEventListener('beforeinstallprompt', (event) => {
  const addToHomeScreen = (): void => {
    useInstallation.setState({ addToHomeScreen: undefined });
    void (event as Event & { prompt(): Promise<unknown> }).prompt().then(askToPersist, () => {});
  };
  useInstallation.setState({ addToHomeScreen });
});

/** Stores the app in the browser the first time, and looks for a new release after that. Never rejects. */
export const keepInstalled = coalesce(async () => {
  if (!window.isSecureContext) return useInstallation.setState({ app: 'needs_https' });
  if (__DEV__ || !navigator.serviceWorker) return useInstallation.setState({ app: 'unsupported' });
  if (registration?.active) await registration.update().catch(() => {});
  else await register().catch(() => useInstallation.setState({ app: 'failed' }));
});

/** A new release waits until the user asks for it or every tab is closed, so it never interrupts anyone. */
async function register(): Promise<void> {
  const current = (registration = await navigator.serviceWorker.register('/sw.js'));
  const report = (): void => {
    const { active, installing, waiting } = current;
    useInstallation.setState({ app: active ? 'stored' : (installing ?? waiting) ? 'storing' : 'failed' });
    if (active && waiting) offerRelease(() => switchTo(waiting));
  };
  const follow = (): void => current.installing?.addEventListener('statechange', report);
  current.onupdatefound = follow;
  follow();
  report();
  void askToPersist();
}

function switchTo(worker: ServiceWorker): void {
  // Another tab may have let it in already.
  if (worker.state === 'activated' || worker.state === 'redundant') return window.location.reload();
  worker.addEventListener('statechange', () => worker.state === 'activated' && window.location.reload());
  worker.postMessage({ type: 'SKIP_WAITING' });
}

function offerRelease(takeUpRelease: () => void): void {
  const isNews = !useInstallation.getState().takeUpRelease;
  useInstallation.setState({ takeUpRelease });
  if (isNews && window.location.pathname !== '/emergency') {
    showToast(t('offline.newRelease'), { label: t('offline.update'), onPress: takeUpRelease });
  }
}

async function askToPersist(): Promise<void> {
  const persistent = await navigator.storage?.persist?.().catch(() => false);
  useInstallation.setState({ persistent: persistent ?? false });
}
