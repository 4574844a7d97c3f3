import { useSession, type Session } from '../store/session.store';
import { rereadStoredValue } from '../store/storedValue';
import { noticeStoredChange } from './sync.service';

/** Tabs share one storage, so they share the session, the outbox and stored values too. Returns a function that stops it. */
export function followOtherTabs(): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (!key) return;
    void noticeStoredChange(key);
    rereadStoredValue(key);
  };
  window.addEventListener('storage', onStorage);

  // User and token travel together. Read from storage one by one, they could pair one account with another's token.
  const channel = new BroadcastChannel('session');
  let isReceiving = false;
  channel.onmessage = ({ data }: MessageEvent<Session>) => {
    isReceiving = true;
    useSession.setState(data);
    isReceiving = false;
  };
  const stopTelling = useSession.subscribe(({ user, token }, before) => {
    const hasChanged = user?.id !== before.user?.id || token !== before.token;
    if (before.loaded && hasChanged && !isReceiving) channel.postMessage({ user, token });
  });

  return () => {
    window.removeEventListener('storage', onStorage);
    stopTelling();
    channel.close();
  };
}
