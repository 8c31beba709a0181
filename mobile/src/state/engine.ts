// One device's engine. It is plain TypeScript behind ports, so it runs with no screen and several run in one test.
import { MISSED_AFTER, settlingAction, toIso, type Command, type Preferences } from '@pet-care/core';
import type { StoreApi } from 'zustand/vanilla';
import { createAccount } from './account';
import { createAlarmControls, type AlarmControls } from './alarm-controls';
import { handleAlarmEvent } from './alarm-events';
import { createAlarmKeeper } from './alarm-keeper';
import { watchDevice } from './alarm-watch';
import { createBackend } from './backend';
import { activeUser, createDevice, type DeviceState } from './device';
import { createDoseActions, type DoseActions } from './dose-actions';
import { createFiles, type Files } from './files';
import { createOnlineCalls, type OnlineCalls } from './online-calls';
import { createPetRemoval, type PetRemoval } from './pet-removal';
import type { AlarmEvent, ChangeFeed, Ports } from './ports';
import { createQueue } from './queue';
import { saveNotices, savePreferences } from './saved-data';
import { createSync } from './sync';

/** Each sync lays the whole queue over the records again, so a long backlog is sent before listening. */
const LONG_QUEUE = 20;

export interface Engine {
  store: StoreApi<DeviceState>;
  doses: DoseActions;
  online: OnlineCalls;
  files: Files;
  alarms: AlarmControls;
  petRemoval: PetRemoval;
  newId(): string;
  timeZone(): string;
  /** Saves a write, shows it and starts sending it. An edit is stamped with the time. */
  submit(command: Command): Promise<void>;
  /** Sends the queue, fetches changes and matches the alarms. Resolves to whether the device is up to date. */
  sync(): Promise<boolean>;
  /** The app came to the front. */
  open(): Promise<void>;
  /** The app left the front. */
  close(): Promise<void>;
  onAlarmEvent(event: AlarmEvent): Promise<void>;
  signIn(idToken: string, nonce?: string): Promise<void>;
  signOut(): Promise<void>;
  /** Needs a connection. Afterwards the device is as after signing out. */
  deleteAccount(): Promise<void>;
  readClock(): void;
  /** Saves this device's own choices. */
  prefer(change: (before: Preferences) => Partial<Preferences>): Promise<void>;
  dismissNotice(id: string): Promise<void>;
  retryRefused(id: string): Promise<void>;
  discardRefused(id: string): Promise<void>;
}

export function createEngine(ports: Ports): Engine {
  const device = createDevice(ports);
  const { store } = device;
  const backend = createBackend(device);
  const queue = createQueue(device, backend);
  const changes = createSync(device, backend);
  const keeper = createAlarmKeeper(device);
  const account = createAccount(device, backend, () => store.setState({ phase: 'elsewhere' }));
  let hasOpened = false;

  async function sync(): Promise<boolean> {
    await account.load();
    // A closed app must know its alarms before it hears anything, to silence them in one step.
    if (!store.getState().isOpen && !keeper.hasMatched()) await keeper.match();
    await queue.flush();
    const isUpToDate = await changes.pull();
    if (!store.getState().isOpen) keeper.restamp();
    await keeper.match();
    return isUpToDate;
  }

  /** Alarms follow the records by themselves while the app is open, but it may close while an answer is on its way. */
  async function matchIfClosed(): Promise<void> {
    const { isOpen, isStayingConnected } = store.getState();
    if (!isOpen && !isStayingConnected) await keeper.match();
  }

  const sendQueue = (): Promise<void> => queue.flush().then(changes.pull).then(matchIfClosed);

  const submitAndSend: typeof queue.submit = async (build) => {
    await queue.submit(build);
    void sendQueue();
  };

  /** A command whose input has no `editedAt` drops it. */
  function stamped(command: Command): Command {
    // On a slow clock, a refill would seem to come before a count that this device has already seen, and be ignored.
    const countedAt = Date.parse(store.getState().synced.medications[command.id]?.countedAt ?? '') || 0;
    return { ...command, body: { ...command.body, editedAt: toIso(Math.max(ports.now(), countedAt)) } } as Command;
  }

  const submit: Engine['submit'] = (command) => submitAndSend(() => stamped(command));

  ports.push.onRemoteEvent(async (event) => {
    const stillOpenSince = toIso(ports.now() - MISSED_AFTER);
    await changes.receive(event);
    const { records, queue: waiting } = store.getState();
    const settled = event.page.doseEvents.filter(
      ({ id, scheduledAt }) => scheduledAt > stillOpenSince && settlingAction(records.doseEvents[id]?.actions ?? []),
    );
    keeper.noteSettled(settled.map(({ id }) => id));
    if (waiting.length > 0) void sendQueue();
    await matchIfClosed();
  });

  const feed: ChangeFeed = async (waitSeconds, signal) => {
    if (store.getState().queue.length > LONG_QUEUE) await queue.flush();
    return changes.feed(waitSeconds, signal);
  };
  watchDevice(device, feed, keeper);

  /** Messages name pets and people too, so they leave the screen with the alarms. */
  const fallSilent = (): Promise<void> => keeper.match().then(ports.alarms.clear);

  const prefer: Engine['prefer'] = (change) =>
    device.inTurn(async () => {
      const { preferences: before } = store.getState();
      const preferences = { ...before, ...change(before) };
      await savePreferences(ports.storage, activeUser(device)!.id, preferences);
      store.setState({ preferences });
    });

  return {
    store,
    doses: createDoseActions(device, submitAndSend),
    online: createOnlineCalls(backend, queue.flush, sync),
    files: createFiles(device, backend),
    alarms: createAlarmControls(device, keeper, prefer),
    petRemoval: createPetRemoval(device, submit, sync),
    newId: ports.newId,
    timeZone: ports.timeZone,
    submit,
    sync,

    async open() {
      if (!hasOpened) keeper.rearmAll();
      hasOpened = true;
      store.setState({ isOpen: true, connection: 'checking', now: ports.now() });
      await account.load();
      await Promise.all([keeper.match(), sync()]);
    },

    async close() {
      store.setState({ isOpen: false });
      keeper.restamp();
      await keeper.match();
    },

    async onAlarmEvent(event) {
      await account.load();
      await handleAlarmEvent(device, { doses: createDoseActions(device, queue.submit), keeper, sync }, event);
    },

    async signIn(idToken, nonce) {
      await account.load();
      const previous = activeUser(device);
      await account.signIn(idToken, nonce);
      if (previous && previous.id !== activeUser(device)?.id) await fallSilent();
      await sync();
    },

    async signOut() {
      await account.signOut();
      await fallSilent();
    },

    async deleteAccount() {
      await account.delete();
      await fallSilent();
    },

    readClock: () => store.setState({ now: ports.now() }),

    prefer,

    dismissNotice: (id) =>
      device.inTurn(async () => {
        store.setState({ dismissedNotices: [...store.getState().dismissedNotices, id] });
        await saveNotices(ports.storage, activeUser(device)!.id, store.getState());
      }),

    async retryRefused(id) {
      await queue.retryRefused(id);
      void sendQueue();
    },

    discardRefused: queue.discardRefused,
  };
}
