// When the app is in front, and when the system wakes it in the background.
import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

const SYNC_TASK = 'sync';
const WAKE_INTERVAL_MINUTES = 15;

export interface LifecycleHandlers {
  open(): Promise<unknown>;
  close(): Promise<unknown>;
  sync(): Promise<boolean>;
}

export function followLifecycle({ open, close, sync }: LifecycleHandlers): void {
  TaskManager.defineTask(SYNC_TASK, async () =>
    (await sync()) ? BackgroundTask.BackgroundTaskResult.Success : BackgroundTask.BackgroundTaskResult.Failed,
  );
  // These wakes are a bonus, and the user may have turned them off.
  BackgroundTask.registerTaskAsync(SYNC_TASK, { minimumInterval: WAKE_INTERVAL_MINUTES }).catch(() => undefined);

  AppState.addEventListener('change', (state) => {
    if (state === 'active') void open();
    if (state === 'background') void close();
  });
  if (AppState.currentState === 'active') void open();
}

export async function claimSavedData(_onLost: () => void): Promise<void> {
  // A phone runs one copy of the app.
}

export const takeOver: (() => void) | undefined = undefined;

export const alarmHelp: { limit?: string; whenBlocked: string; whileTesting?: string; canAskAgain: boolean } = {
  whenBlocked: "Reminders can't ring on this phone. Tasks still show here.",
  whileTesting: 'Lock the phone now, to hear it as you would a real one.',
  canAskAgain: true,
};
