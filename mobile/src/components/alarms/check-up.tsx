import { alarmSettingOf, describeBareMoment, hasAlarms, mayHearFromOthers, plural } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDevice } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, ListCard, ListRow } from '@/components/ui/card';
import { Badge } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/switch-row';
import { Caption } from '@/components/ui/text';
import { showFailure, showToast } from '@/components/ui/toast-store';
import { alarmHelp } from '@/lib/lifecycle';
import { TEST_ALARM_SECONDS } from '@/state/alarm-keeper';
import { engine } from '@/state/current-engine';
import { space } from '@/theme';
import { STAY_CONNECTED_HINT, TroubleBanner } from './alarm-banners';
import { checkResults, type CheckResult } from './check-words';

function CheckRow({ check, finding, title, message, fix, isObstacle }: CheckResult): ReactNode {
  const badge =
    finding === 'passed' ? (
      <Badge name="check" tone="done" />
    ) : (
      <Badge name={isObstacle ? 'bellOff' : 'batteryWarning'} tone={isObstacle ? 'attention' : 'muted'} />
    );
  return (
    <ListRow title={title} detail={message} leading={badge}>
      {fix && (
        <Row style={{ paddingTop: space.sm }}>
          <Button
            label={fix}
            spokenAs={`${fix}: ${title}`}
            look="soft"
            compact
            onPress={() => engine.alarms.fix(check)}
          />
        </Row>
      )}
    </ListRow>
  );
}

function CoverRow(): ReactNode {
  const { alarmsSetUntil, now } = useDevice(({ alarmsSetUntil, now }) => ({ alarmsSetUntil, now }));
  const leading = <Badge name="alarmClock" />;
  if (alarmHelp.limit) return <ListRow title="Keep this tab open" detail={alarmHelp.limit} leading={leading} />;
  if (!alarmsSetUntil) {
    return (
      <ListRow
        title="Nothing is waiting to be set"
        detail="Every coming reminder is on this phone."
        leading={leading}
      />
    );
  }
  return (
    <ListRow
      title={`Set until ${describeBareMoment(alarmsSetUntil, engine.timeZone(), now)}`}
      detail="Opening the app or answering a reminder sets more. You are told before they run out."
      leading={leading}
    />
  );
}

function OthersCard(): ReactNode {
  const { isShared, isChosen } = useDevice(({ records, preferences }) => ({
    isShared: mayHearFromOthers(records),
    isChosen: !!preferences.stayConnected,
  }));
  const { stayConnected } = engine.alarms;
  if (!isShared || alarmHelp.limit) return null;
  if (!stayConnected) {
    const message = 'It can ring for a dose that someone else has given. Hold the reminder and tap Check to find out.';
    return <Banner tone="muted" icon="users" title="While the app is closed" message={message} />;
  }
  return (
    <Card>
      <SwitchRow
        label="Stay connected"
        hint={STAY_CONNECTED_HINT}
        value={isChosen}
        onChange={(value) => void stayConnected(value).catch(showFailure)}
      />
    </Card>
  );
}

async function ringTest(): Promise<void> {
  await engine.alarms.ringTest();
  showToast({ message: `A test will ring in ${TEST_ALARM_SECONDS} seconds`, detail: alarmHelp.whileTesting });
}

export function CheckUp(): ReactNode {
  const results = checkResults(useDevice((state) => state.alarmFindings));
  const mutedCount = useDevice(
    ({ records, preferences, now }) =>
      Object.values(records.tasks).filter(
        (task) => alarmSettingOf(preferences.alarms, task).muted && hasAlarms(task, now),
      ).length,
  );
  return (
    <>
      <TroubleBanner />
      <ListCard>
        {results.map((result) => (
          <CheckRow key={result.check} {...result} />
        ))}
      </ListCard>
      <ListCard>
        <CoverRow />
        <ListRow
          title="Device alarms"
          detail={mutedCount > 0 ? `${plural(mutedCount, 'task')} muted on this device` : 'Nothing is muted'}
          leading={<Badge name={mutedCount > 0 ? 'bellOff' : 'bell'} tone={mutedCount > 0 ? 'attention' : 'sky'} />}
          onPress={() => router.navigate('/device-alarms')}
        />
      </ListCard>
      <OthersCard />
      <Button label="Ring a test reminder" icon="bellRing" onPress={ringTest} />
      <Caption style={{ textAlign: 'center' }}>It takes the same path as a real one.</Caption>
    </>
  );
}
