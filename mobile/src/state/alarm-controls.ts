// What the screens can do about this device's alarms.
import { soundsInUse, withAlarmChoice, type AlarmSetting, type AlarmSubject, type Sound } from '@pet-care/core';
import type { AlarmKeeper } from './alarm-keeper';
import type { Device } from './device';
import type { Engine } from './engine';
import type { Check } from './ports';

export interface AlarmControls {
  /** Changes how a pet's or a task's alarms ring on this device. */
  choose(subject: AlarmSubject, change: Partial<AlarmSetting>): Promise<void>;
  /** Asks for the permission, or opens the settings page where it is given. */
  fix(check: Check): Promise<void>;
  ringTest(): Promise<void>;
  play(sound: Sound): Promise<void>;
  /** The screens have gone to what a tapped notification is about. */
  forgetOpened(): void;
  /** Only where the system lets a closed app listen. */
  stayConnected?(isWanted: boolean): Promise<void>;
}

export function createAlarmControls(
  { ports: { alarms }, store }: Device,
  { match, ringTest }: AlarmKeeper,
  prefer: Engine['prefer'],
): AlarmControls {
  return {
    choose: (subject, change) =>
      prefer((before) => ({ alarms: withAlarmChoice(before.alarms, subject, change) })).then(match),
    fix: (check) => alarms.fix(check, soundsInUse(store.getState().preferences.alarms)).then(match),
    ringTest,
    play: alarms.play,
    forgetOpened: () => store.setState({ opened: null }),
    stayConnected: alarms.stayConnected && ((stayConnected) => prefer(() => ({ stayConnected })).then(match)),
  };
}
