// Whatever would keep an alarm from ringing, or from stopping.
import { mayHearFromOthers } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useDevice } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { engine } from '@/state/current-engine';
import { checkResults } from './check-words';

export const STAY_CONNECTED_HINT =
  'Reminders stop as soon as someone else confirms, even with the app closed. It keeps a quiet notification and uses some battery.';

export function TroubleBanner(): ReactNode {
  if (!useDevice((state) => state.hasAlarmTrouble)) return null;
  return (
    <Banner
      tone="danger"
      icon="bellOff"
      title="Some reminders aren't set"
      message="The system refused them."
      trailing={<Button label="Try again" look="plain" compact onPress={engine.sync} />}
    />
  );
}

function StayConnectedOffer(): ReactNode {
  const isDue = useDevice(
    ({ records, preferences }) => preferences.stayConnected === null && mayHearFromOthers(records),
  );
  const { stayConnected } = engine.alarms;
  if (!isDue || !stayConnected) return null;
  return (
    <Banner tone="sky" icon="users" title="Stay connected?" message={STAY_CONNECTED_HINT}>
      <Button label="Stay connected" compact grow onPress={() => stayConnected(true)} />
      <Button label="Not now" look="plain" compact onPress={() => stayConnected(false)} />
    </Banner>
  );
}

/** One obstacle at a time, the most serious first. */
export function AlarmBanner(): ReactNode {
  const obstacle = checkResults(useDevice((state) => state.alarmFindings)).find(({ isObstacle }) => isObstacle);
  if (!obstacle) {
    return (
      <>
        <TroubleBanner />
        <StayConnectedOffer />
      </>
    );
  }
  const { check, finding, title, message, fix } = obstacle;
  return (
    <Banner
      tone={finding === 'unasked' ? 'sky' : 'attention'}
      icon="bellOff"
      title={title}
      message={message}
      trailing={fix && <Button label={fix} look="plain" compact onPress={() => engine.alarms.fix(check)} />}
    />
  );
}
