// What is wrong with this device: its connection, its unsaved writes and its alarms.
import { MINUTE, describeBareMoment, describeMoment, isShared, plural } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useDevice } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { alarmHelp } from '@/lib/lifecycle';
import { engine } from '@/state/current-engine';

/** A held request answers at least every 25 s. */
const STALE_AFTER = MINUTE;

export function SyncBanners({ deviceZone }: { deviceZone: string }): ReactNode {
  const { records, now, connection, syncedAt, queue, refused, hasStorageTrouble } = useDevice((state) => state);
  const isStale = connection === 'offline' || (connection === 'live' && now - (syncedAt ?? now) > STALE_AFTER);
  const unsent = queue.filter(({ accepted }) => !accepted).length;
  const advice = [
    Object.keys(records.households).some((id) => isShared(records, id)) &&
      'Check with the others before you give a dose.',
    unsent > 0
      ? `${plural(unsent, 'change')} will be sent when the connection is back.`
      : 'What you record is kept and sent later.',
  ];
  const since = syncedAt ? `Not synced since ${describeBareMoment(syncedAt, deviceZone, now)}` : 'Not synced yet';
  return (
    <>
      {isStale && <Banner tone="attention" icon="cloudOff" title={since} message={advice.filter(Boolean).join(' ')} />}
      {hasStorageTrouble && (
        <Banner
          tone="danger"
          icon="triangleAlert"
          title="This device can't save"
          message="Free some storage, or it may be out of date when offline."
        />
      )}
      {refused.map(({ id, label, madeAt, refusal }) => (
        <Banner
          key={id}
          tone="danger"
          icon="triangleAlert"
          title={`Not saved: ${label}`}
          message={`You did this ${describeMoment(madeAt, deviceZone, now)}. ${refusal}`}
          trailing={<Button label="Discard" look="plain" compact onPress={() => engine.discardRefused(id)} />}
        />
      ))}
    </>
  );
}

const ACCESS_WORDS = {
  unasked: { title: 'Turn on reminders', message: alarmHelp.limit ?? 'Allow notifications, so that each dose rings.' },
  blocked: { title: 'Notifications are off', message: alarmHelp.whenBlocked },
  inexact: { title: 'Reminders may be late', message: 'Allow alarms and reminders, so that they ring on time.' },
};

export function AlarmBanner(): ReactNode {
  const { alarmAccess, hasAlarmTrouble } = useDevice(({ alarmAccess, hasAlarmTrouble }) => ({
    alarmAccess,
    hasAlarmTrouble,
  }));
  if (alarmAccess !== 'granted') {
    const canAsk = alarmAccess !== 'blocked' || alarmHelp.canAskAgain;
    const allow = canAsk && <Button label="Allow" look="plain" compact onPress={engine.requestAlarmAccess} />;
    return (
      <Banner
        tone={alarmAccess === 'unasked' ? 'sky' : 'attention'}
        icon="bellOff"
        {...ACCESS_WORDS[alarmAccess]}
        trailing={allow}
      />
    );
  }
  if (!hasAlarmTrouble) return null;
  const retry = <Button label="Try again" look="plain" compact onPress={engine.sync} />;
  return (
    <Banner
      tone="danger"
      icon="bellOff"
      title="Some reminders aren't set"
      message="The system refused them."
      trailing={retry}
    />
  );
}
