// Builds the one engine and registers the background handlers. A lock-screen action may start the app here with no screen.
import { alarms, onAlarmEvent } from '@/lib/alarms';
import { newId, timeZone } from '@/lib/device';
import { files } from '@/lib/files';
import { createHttp } from '@/lib/http';
import { claimSavedData, followLifecycle } from '@/lib/lifecycle';
import { onReconnect } from '@/lib/network';
import { createBackendPush } from '@/lib/push';
import { serverAddress } from '@/lib/server-address';
// Loaded for its effect: on the web it takes a returning sign-in from the address before the router sees it.
import '@/lib/sign-in';
import { startScreens } from '@/lib/start-screens';
import { storage } from '@/lib/storage';
import { vault } from '@/lib/vault';
import { installEngine } from '@/state/current-engine';
import { createEngine } from '@/state/engine';

const engine = createEngine({
  storage,
  vault,
  http: createHttp(serverAddress),
  files,
  alarms,
  push: createBackendPush(alarms),
  claimSavedData,
  now: () => Date.now(),
  timeZone,
  newId,
});
installEngine(engine);
onAlarmEvent(engine.onAlarmEvent);
followLifecycle(engine);
onReconnect(serverAddress, () => void engine.sync());

const loaded = new Promise<void>((resolve) => engine.store.subscribe(({ phase }) => phase !== 'loading' && resolve()));
startScreens(loaded);
