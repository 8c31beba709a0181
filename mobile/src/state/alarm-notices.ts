// Announces each notice once while it stands. Once it has gone, as after a refill, it can be announced anew.
import { noticesFor, type Notice } from '@pet-care/core';
import { activeUser, type Device } from './device';
import type { Message } from './ports';
import { saveNotices } from './saved-data';

/** A flood would bury the alarms, and Android shows only 50 notifications. */
const MOST_AT_ONCE = 5;

function messagesFor(notices: Notice[]): Message[] {
  const messages = notices.map(({ id, title, body }) => ({ id, title, body }));
  if (messages.length <= MOST_AT_ONCE) return messages;
  const title = `${messages.length - MOST_AT_ONCE + 1} more warnings`;
  return [...messages.slice(0, MOST_AT_ONCE - 1), { id: 'more-notices', title, body: 'Open the app to see them.' }];
}

export const announceNotices = (device: Device): Promise<void> =>
  device.inTurn(async () => {
    const { ports, store } = device;
    const user = activeUser(device);
    if (!user) return;
    const { records, announcedNotices, dismissedNotices, isOpen } = store.getState();
    const notices = noticesFor(records, user.id, ports.now());
    const ids = notices.map(({ id }) => id);
    const fresh = notices.filter(({ id }) => !announcedNotices.includes(id));
    if (fresh.length === 0 && ids.length === announcedNotices.length) return;

    // Whoever loses the race with the app closed gets "Already given" as a notification, and needs no second one.
    const isAnswered = (notice: Notice): boolean =>
      !isOpen && notice.kind === 'recorded_twice' && notice.report.userId === user.id;
    for (const message of messagesFor(fresh.filter((notice) => !isAnswered(notice)))) await ports.alarms.show(message);
    store.setState({ announcedNotices: ids, dismissedNotices: dismissedNotices.filter((id) => ids.includes(id)) });
    await saveNotices(ports.storage, user.id, store.getState()).catch(() =>
      store.setState({ hasStorageTrouble: true }),
    );
  });
