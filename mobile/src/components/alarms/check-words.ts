// What each check of the reminder check-up is called, and what to do when it fails.
import { alarmHelp } from '@/lib/lifecycle';
import type { Check, Finding, Findings } from '@/state/ports';

export interface CheckWords {
  title: string;
  message: string;
  /** The button that mends it, where the app can offer one. */
  fix?: string;
}

const WORDS: Record<Check, Partial<Record<Finding, CheckWords>>> = {
  permission: {
    passed: { title: 'Notifications are on', message: 'Reminders can show.' },
    unasked: {
      title: 'Turn on reminders',
      message: alarmHelp.limit ?? 'Allow notifications, so that each dose rings.',
      fix: 'Allow',
    },
    failed: {
      title: 'Notifications are off',
      message: alarmHelp.whenBlocked,
      fix: alarmHelp.canAskAgain ? 'Allow' : undefined,
    },
  },
  sound: {
    passed: { title: 'Reminders have a sound', message: 'A phone set to silent may only vibrate.' },
    failed: {
      title: 'Reminders are silenced',
      message: "Some are switched off or made silent in the phone's settings.",
      fix: 'Open settings',
    },
  },
  exact: {
    passed: { title: 'Exact alarms are allowed', message: 'Reminders ring on the minute.' },
    failed: {
      title: 'Reminders may be late',
      message: 'Allow alarms and reminders, so that they ring on time.',
      fix: 'Allow',
    },
  },
  battery: {
    passed: { title: 'No battery limit', message: 'The app may work in the background.' },
    failed: {
      title: 'Battery use is limited',
      message: 'Some phones then delay reminders. Set this app to "Unrestricted" or "Don\'t optimise".',
      fix: 'Open settings',
    },
  },
  maker: {
    unknown: {
      title: 'This phone has its own battery saver',
      message: "The app can't see how it is set. Let the app start by itself there.",
      fix: 'Open settings',
    },
  },
};

export interface CheckResult extends CheckWords {
  check: Check;
  finding: Finding;
  /** It would keep an alarm from ringing on time. Battery limits are on for nearly everyone, and usually don't. */
  isObstacle: boolean;
}

/** The most serious first. */
export const checkResults = (findings: Findings): CheckResult[] =>
  (Object.keys(WORDS) as Check[]).flatMap((check) => {
    const finding = findings[check];
    const words = finding && WORDS[check][finding];
    const isObstacle = finding !== 'passed' && check !== 'battery' && check !== 'maker';
    return words ? [{ ...words, check, finding, isObstacle }] : [];
  });
