// What is wrong with this device: its connection and its unsaved writes.
import { MINUTE, describeBareMoment, describeMoment, isShared, plural } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useDevice } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { engine } from '@/state/current-engine';
import { hasFiles } from '@/state/files-held';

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
      {refused.map((write) => (
        <Banner
          key={write.id}
          tone="danger"
          icon="triangleAlert"
          title={`Not saved: ${write.label}`}
          message={`You did this ${describeMoment(write.madeAt, deviceZone, now)}. ${write.refusal}`}
        >
          {hasFiles(write) && (
            <Button label="Try again" look="plain" compact onPress={() => engine.retryRefused(write.id)} />
          )}
          <Button label="Discard" look="plain" compact onPress={() => engine.discardRefused(write.id)} />
        </Banner>
      ))}
    </>
  );
}
