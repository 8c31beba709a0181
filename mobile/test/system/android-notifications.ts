// What Android 14 does with a notification.
const MOST_ALARMS = 500;
const ALARM_TYPES = ['set', 'whileIdle', 'exact', 'exactWhileIdle', 'alarmClock'];
const NEEDS_PERMISSION = ['exact', 'exactWhileIdle', 'alarmClock'];
/** The phone is taken to be dozing. Work that isn't allowed while idle waits for a maintenance window. */
const DOZE_DELAY_MINUTES = { alarmClock: 0, exactWhileIdle: 0, whileIdle: 9 };
const MAINTENANCE_DELAY_MINUTES = 60;
const ENTITIES = { amp: '&', lt: '<', gt: '>' };

const javaHash = (text) => text.split('').reduce((hash, unit) => (Math.imul(hash, 31) + unit.charCodeAt(0)) | 0, 0);

const fromHtml = (html) =>
  html
    .replace(/[ \n]+/g, ' ')
    .replaceAll('<br>', '\n')
    .replace(/<\/?[a-z][^>]*>/gi, '')
    .replace(/&(amp|lt|gt);/g, (_entity, name) => ENTITIES[name]);

export function androidRules(settings, violate) {
  const channels = new Map();
  const idsByHash = new Map();

  function checkNotification({ id, android }) {
    const holder = idsByHash.get(javaHash(id)) ?? id;
    if (holder !== id) violate(`"${id}" has the hash of "${holder}", and would overwrite it.`);
    idsByHash.set(javaHash(id), id);
    if (!channels.has(android.channelId)) violate(`There is no channel "${android.channelId}".`);
  }

  return {
    mostShown: 50,
    reportsDeliveryInBackground: true,
    constants: { ANDROID_API_LEVEL: 34 },
    // Before the first request, notifee reports a denial.
    currentSettings: () => ({
      authorizationStatus: Number(settings.notifications === 'allowed'),
      android: { alarm: Number(settings.exactAlarms) },
    }),
    methods: {
      // A channel is fixed once it exists.
      createChannels: (given) =>
        given.forEach((channel) => channels.has(channel.id) || channels.set(channel.id, channel)),
      isChannelBlocked: () => false,
      openAlarmPermissionSettings: () => void (settings.exactAlarms = true),
    },

    /** Undefined for a trigger that is stored and listed, but not armed. */
    firingTime(notification, { timestamp, alarmManager }, others) {
      checkNotification(notification);
      if (others.length >= MOST_ALARMS) violate(`Android holds ${MOST_ALARMS} alarms.`);
      const type = ALARM_TYPES[alarmManager?.type];
      if (NEEDS_PERMISSION.includes(type) && !settings.exactAlarms) return undefined;
      return timestamp + (DOZE_DELAY_MINUTES[type] ?? MAINTENANCE_DELAY_MINUTES) * 60_000;
    },

    present(notification) {
      checkNotification(notification);
      const { title, body, android } = notification;
      return {
        title: fromHtml(title),
        body: fromHtml(android.style?.text ?? body),
        hasSound: !!channels.get(android.channelId).sound,
        actions: (android.actions ?? []).map(({ title, pressAction }) => ({ ...pressAction, title: fromHtml(title) })),
      };
    },
  };
}
