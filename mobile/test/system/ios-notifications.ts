// What iOS does with a notification.
const MOST_PENDING = 64;
const AUTHORIZATION = { unasked: -1, denied: 0, allowed: 1 };

export function iosRules(settings, violate) {
  let categories = [];
  const currentSettings = () => ({ authorizationStatus: AUTHORIZATION[settings.notifications], ios: {} });

  return {
    mostShown: Infinity,
    reportsDeliveryInBackground: false,
    currentSettings,
    methods: { setNotificationCategories: (given) => void (categories = given) },

    /** The trigger is built from date parts, which stop at the second. One that has passed never fires. */
    firingTime(_notification, { timestamp }, others) {
      if (others.length >= MOST_PENDING) violate(`iOS holds ${MOST_PENDING} requests, and drops one without an error.`);
      const firesAt = Math.floor(timestamp / 1000) * 1000;
      return firesAt > Date.now() ? firesAt : undefined;
    },

    present: ({ title, body, ios }) => ({
      title,
      body,
      hasSound: !!ios.sound,
      actions: categories.find(({ id }) => id === ios.categoryId)?.actions ?? [],
    }),
  };
}
