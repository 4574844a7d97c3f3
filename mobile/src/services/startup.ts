import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { lastContact, useConnection } from '../store/connection.store';
import { serverConfig } from '../store/serverConfig.store';
import { useSession } from '../store/session.store';
import { api, onWrite } from './api';
import { syncBoatPhotos } from './boats.service';
import { refreshCatalog } from './catalog.service';
import { refreshChart } from './chart.service';
import { coalesce } from './coalesce';
import { retryDeletion } from './deletion.service';
import { syncDocuments } from './documents.service';
import { refreshEmergencyContacts } from './emergency.service';
import { keepInstalled } from './installation.service';
import { checkLocation } from './location.service';
import { followOtherTabs } from './otherTabs';
import { refreshAccount } from './preferences.service';
import { queryClient } from './queryClient';
import { SERVER_URL } from './serverAddress';
import { hasEditsToSend, syncRecords } from './sync.service';

const OFFLINE_RETRY_MS = 8000;

/** Writes that change nothing in the catalogue or in any online list. */
const PRIVATE_WRITES = /^(signIn|signUp|signOut|uploadPhoto|(put|delete)(Trip|Boat))$/;

/** Everything that the device keeps in step with the server. None of them rejects. */
const REFRESHERS = [
  retryDeletion,
  syncRecords,
  syncBoatPhotos,
  syncDocuments,
  refreshEmergencyContacts,
  refreshCatalog,
  refreshChart,
  refreshAccount,
  refreshServerConfig,
  keepInstalled,
];

/** True from a failed request until the next catch-up, even if another request has cleared the banner since. */
let isBehind = false;

/** Asks the server whether it is there and, if so, sends what waits and refreshes what is stored. */
export const catchUp = coalesce(async () => {
  const asked = Date.now();
  const health = await api.health().catch(() => undefined);
  isBehind = !health;
  if (!health) return;
  const at = Date.now();
  await lastContact.update(() => ({ at, clockOffsetMs: Math.round(Date.parse(health.time) - (asked + at) / 2) }));
  for (const refresh of REFRESHERS) void refresh();
  void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
});

/** Returns a function that stops it. */
export function startBackgroundWork(): () => void {
  // Left alone, NetInfo probes a Google address. Our own requests decide whether we are online.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/api/health`, reachabilityShouldRun: () => false });
  const resume = (): void => void Promise.all([catchUp(), checkLocation()]);
  resume();
  void keepInstalled();
  const retries = setInterval(() => (isBehind ? void catchUp() : sendWhatWaits()), OFFLINE_RETRY_MS);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const stops = [
    followOtherTabs(),
    useConnection.subscribe(({ offline }) => (offline ? (isBehind = true) : sendWhatWaits())),
    onNetworkChange(() => void catchUp()),
    useSession.subscribe((now, before) => before.loaded && now.token && now.token !== before.token && void catchUp()),
    onWrite(
      (name) => PRIVATE_WRITES.test(name) || void Promise.all([refreshCatalog(), queryClient.invalidateQueries()]),
    ),
  ];
  return () => {
    clearInterval(retries);
    foreground.remove();
    for (const stop of stops) stop();
  };
}

/** NetInfo also reports the state that it starts with, and every change in signal strength. */
function onNetworkChange(listener: () => void): () => void {
  let known: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (known && network !== known) listener();
    known = network;
  });
}

function sendWhatWaits(): void {
  if (hasEditsToSend()) void syncRecords();
}

async function refreshServerConfig(): Promise<void> {
  await api.config().then(
    (config) => serverConfig.update(() => config),
    () => {},
  );
}
