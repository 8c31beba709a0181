// What iOS does with a notification.
import { dateAt, instantOf, timeAt } from '@pet-care/core';
import { SOUND_FILES } from './bundled';

const MOST_PENDING = 64;
const AUTHORIZATION = { unasked: -1, denied: 0, allowed: 1 };

export function iosRules(settings, violate) {
  let categories = [];
  const currentSettings = () => ({
    authorizationStatus: AUTHORIZATION[settings.notifications],
    ios: { sound: Number(!settings.isSilenced), lockScreen: 1 },
  });

  return {
    mostShown: Infinity,
    reportsDeliveryInBackground: false,
    /** Whether iOS shows what fell due while it was off is unknown, so the worse is assumed. */
    ringsMissedAlarms: false,
    currentSettings,
    methods: { setNotificationCategories: (given) => void (categories = given) },

    accept(_notification, others) {
      if (others.length >= MOST_PENDING) violate(`iOS holds ${MOST_PENDING} requests, and drops one without an error.`);
    },

    /** A trigger is the date and clock time where it was set, to the second. One that has passed never fires. */
    firingTime({ trigger: { timestamp }, setInZone }) {
      const minute = instantOf(dateAt(timestamp, setInZone), timeAt(timestamp, setInZone), settings.timeZone);
      const firesAt = minute + Math.floor((timestamp % 60_000) / 1000) * 1000;
      return firesAt > Date.now() ? firesAt : undefined;
    },

    present({ title, body, ios }) {
      if (ios.sound && ![...SOUND_FILES, 'default'].includes(ios.sound)) violate(`There is no sound "${ios.sound}".`);
      return {
        title,
        body,
        sound: settings.isSilenced ? undefined : ios.sound?.replace('.wav', ''),
        actions: categories.find(({ id }) => id === ios.categoryId)?.actions ?? [],
      };
    },
  };
}
