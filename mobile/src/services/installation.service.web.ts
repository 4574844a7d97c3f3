import { t } from 'i18next';
import { showToast } from '../store/dialogs.store';
import { useInstallation } from '../store/installation.store';
import { coalesce } from './coalesce';

const OPEN_TABS_LOCK = 'open-tabs';

let registration: ServiceWorkerRegistration | undefined;
let hasTyped = false;

window.addEventListener('input', () => (hasTyped = true), { capture: true, once: true });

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

async function register(): Promise<void> {
  const isFirst = !registration;
  const current = (registration = await navigator.serviceWorker.register('/sw.js'));
  const report = (): void => {
    useInstallation.setState({
      app: current.active ? 'stored' : current.installing || current.waiting ? 'storing' : 'failed',
    });
    const { active, waiting } = current;
    if (active && waiting) offerRelease(() => switchTo(waiting, () => true));
  };
  const follow = (): void => current.installing?.addEventListener('statechange', report);
  current.onupdatefound = follow;
  follow();
  if (isFirst) await joinOpenTabs(current);
  report();
}

/** A release found on an earlier visit is taken up at launch, unless that would disturb someone. */
async function joinOpenTabs({ active, waiting }: ServiceWorkerRegistration): Promise<void> {
  void askToPersist();
  // Another tab took up a release. This one goes on as it is until its user agrees.
  if (active) navigator.serviceWorker.oncontrollerchange = () => offerRelease(reload);
  const { held = [] } = await navigator.locks.query();
  void navigator.locks.request(OPEN_TABS_LOCK, { mode: 'shared' }, () => new Promise(() => {}));
  const isAlone = !held.some((lock) => lock.name === OPEN_TABS_LOCK);
  const isIdle = (): boolean => !hasTyped && window.location.pathname !== '/emergency';
  if (active && waiting && isAlone && isIdle()) switchTo(waiting, isIdle);
}

function switchTo(worker: ServiceWorker, mayReload: () => boolean): void {
  if (worker.state !== 'installed') return reload();
  worker.addEventListener('statechange', () => worker.state === 'activated' && mayReload() && reload());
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

function reload(): void {
  window.location.reload();
}
