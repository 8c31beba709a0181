// What Android 14 does with a notification.
import { DRAWABLE_FILES, SOUND_FILES } from './bundled';

const MOST_ALARMS = 500;
const ALARM_TYPES = ['set', 'whileIdle', 'exact', 'exactWhileIdle', 'alarmClock'];
const NEEDS_PERMISSION = ['exact', 'exactWhileIdle', 'alarmClock'];
/** The phone is taken to be dozing. Work that isn't allowed while idle waits for a maintenance window. */
const DOZE_DELAY_MINUTES = { alarmClock: 0, exactWhileIdle: 0, whileIdle: 9 };
const MAINTENANCE_DELAY_MINUTES = 60;
const ENTITIES = { amp: '&', lt: '<', gt: '>' };
const SPECIAL_USE_SERVICE = 1 << 30;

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

  function checkNotification({ id, android }, heldIds) {
    const holder = idsByHash.get(javaHash(id)) ?? id;
    if (holder !== id && heldIds.includes(holder))
      violate(`"${id}" has the hash of "${holder}", and would overwrite it.`);
    idsByHash.set(javaHash(id), id);
    if (!channels.has(android.channelId)) violate(`There is no channel "${android.channelId}".`);
    if (!DRAWABLE_FILES.includes(`${android.smallIcon}.xml`)) violate(`There is no icon "${android.smallIcon}".`);
  }

  /** A channel is fixed once it exists. */
  function createChannel(channel) {
    const { id, sound } = channel;
    if (sound && sound !== 'default' && !SOUND_FILES.includes(`${sound}.wav`)) violate(`There is no sound "${sound}".`);
    if (!channels.has(id)) channels.set(id, channel);
  }

  const isBlocked = (channelId) => settings.isSilenced && channelId === 'doses';

  return {
    mostShown: 50,
    reportsDeliveryInBackground: true,
    ringsMissedAlarms: true,
    constants: { ANDROID_API_LEVEL: 34 },
    // Before the first request, notifee reports a denial.
    currentSettings: () => ({
      authorizationStatus: Number(settings.notifications === 'allowed'),
      android: { alarm: Number(settings.exactAlarms) },
    }),
    methods: {
      createChannels: (given) => given.forEach(createChannel),
      getChannels: () => [...channels.values()].map((channel) => ({ ...channel, blocked: isBlocked(channel.id) })),
      isBatteryOptimizationEnabled: () => settings.isBatteryLimited,
      getPowerManagerInfo: () => ({ activity: null }),
      // On each settings page, the person does what the app has asked.
      openAlarmPermissionSettings: () => void (settings.exactAlarms = true),
      openBatteryOptimizationSettings: () => void (settings.isBatteryLimited = false),
      openNotificationSettings: (channelId) =>
        void Object.assign(settings, channelId ? { isSilenced: channelId !== 'doses' } : { notifications: 'allowed' }),
    },

    accept(notification, others) {
      checkNotification(notification, others);
      if (others.length >= MOST_ALARMS) violate(`Android holds ${MOST_ALARMS} alarms.`);
    },

    isExact: ({ alarmManager }) => NEEDS_PERMISSION.includes(ALARM_TYPES[alarmManager?.type]),

    /** Undefined for a trigger that is stored and listed, but not armed. */
    firingTime({ trigger }) {
      if (this.isExact(trigger) && !settings.exactAlarms) return undefined;
      const delay = DOZE_DELAY_MINUTES[ALARM_TYPES[trigger.alarmManager?.type]] ?? MAINTENANCE_DELAY_MINUTES;
      return trigger.timestamp + delay * 60_000;
    },

    checkService(notification) {
      checkNotification(notification, []);
      const types = notification.android.foregroundServiceTypes;
      if (String(types) !== String(SPECIAL_USE_SERVICE)) violate(`The manifest has no service of type ${types}.`);
    },

    /** Undefined if its channel is blocked. */
    present(notification, heldIds) {
      checkNotification(notification, heldIds);
      const { title, body, android } = notification;
      if (isBlocked(android.channelId)) return undefined;
      return {
        title: fromHtml(title),
        body: fromHtml(android.style?.text ?? body),
        sound: channels.get(android.channelId).sound,
        lastsFor: android.timeoutAfter,
        actions: (android.actions ?? []).map(({ title, pressAction }) => ({ ...pressAction, title: fromHtml(title) })),
      };
    },
  };
}
