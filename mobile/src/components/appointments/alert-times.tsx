// When an appointment's two alerts ring, or that it is too late for them.
import { APPOINTMENT_ALERT_HOURS, HOUR, dateAt, describeDay, timeInBothZones, zoneOf } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useView } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { engine } from '@/state/current-engine';

const TITLES = ['No alerts left', 'One alert left', 'Everyone gets two alerts'];

export function AlertTimes({ startsAt, householdId }: { startsAt: number; householdId: string }): ReactNode {
  const { records, now } = useView();
  const zone = zoneOf(records, householdId);
  if (startsAt <= now) {
    return (
      <Banner
        tone="attention"
        icon="bellOff"
        title="This time has passed"
        message="It is kept under Past, with no alerts."
      />
    );
  }
  const alerts = APPOINTMENT_ALERT_HOURS.map((hours) => ({ hours, at: startsAt - hours * HOUR }));
  const lines = alerts.map(({ hours, at }) => {
    const when = `${describeDay(dateAt(at, zone), dateAt(now, zone))} at ${timeInBothZones(at, zone, engine.timeZone())}`;
    return `${hours} h before: ${at > now ? when : 'already past'}`;
  });
  const left = alerts.filter(({ at }) => at > now).length;
  return (
    <Banner
      tone={left > 0 ? 'sky' : 'muted'}
      icon={left > 0 ? 'bell' : 'bellOff'}
      title={TITLES[left]}
      message={lines.join('\n')}
    />
  );
}
