// What the records say that this person must know.
import { noticesFor, type Notice, type Verdict } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDevice, useView } from '@/components/shell/use-device';
import { openSubscription } from '@/components/subscription/use-covered';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { engine } from '@/state/current-engine';

function RecordedTwice({ notice, userId }: { notice: Notice & { kind: 'recorded_twice' }; userId: string }): ReactNode {
  const report = { doseId: notice.dose.id, actionId: notice.report.id };
  const settle = (verdict: Verdict) => (): Promise<void> => engine.doses.settle(report, verdict);
  return (
    <Banner tone="danger" icon="triangleAlert" title={notice.title} message={notice.body}>
      <Button label="Same dose" look="plain" compact onPress={settle('same_dose')} />
      <Button label="Both given" look="plain" compact onPress={settle('both_given')} />
      {notice.report.userId === userId && (
        <Button label="I didn't give it" look="plain" compact onPress={() => engine.doses.undo(report)} />
      )}
    </Banner>
  );
}

function Cover({ notice, userId }: { notice: Notice & { householdId: string }; userId: string }): ReactNode {
  const { kind, title, body, householdId } = notice;
  const isOwner = useDevice(({ records }) => records.households[householdId]?.ownerId === userId);
  const renew = <Button label="Subscribe" look="plain" compact onPress={() => openSubscription(householdId)} />;
  const look =
    kind === 'cover_ended'
      ? ({ tone: 'attention', icon: 'cloudOff' } as const)
      : ({ tone: 'sky', icon: 'clock' } as const);
  return <Banner {...look} title={title} message={body} trailing={isOwner && renew} />;
}

function LowStock({ notices }: { notices: Notice[] }): ReactNode {
  const [first, ...others] = notices;
  if (!first) return null;
  const names = notices.map(({ title }) => title.replace('Low stock: ', '')).join(', ');
  const words =
    others.length === 0
      ? { title: first.title, message: first.body }
      : { title: `Low stock: ${notices.length} medicines`, message: names };
  return (
    <Banner
      tone="attention"
      icon="package"
      {...words}
      trailing={<Button label="Stock" look="plain" compact onPress={() => router.navigate('/medicines')} />}
    />
  );
}

export function NoticeBanners(): ReactNode {
  const { records, now, userId } = useView();
  const dismissed = useDevice((state) => state.dismissedNotices);
  const notices = noticesFor(records, userId, now).filter(({ id }) => !dismissed.includes(id));
  return (
    <>
      {notices.map((notice) => {
        const { id, kind, title, body } = notice;
        if (kind === 'low_stock') return null;
        if (kind === 'recorded_twice') return <RecordedTwice key={id} notice={notice} userId={userId} />;
        if ('householdId' in notice) return <Cover key={id} notice={notice} userId={userId} />;
        const dismiss = <IconButton icon="x" label={`Dismiss: ${title}`} onPress={() => engine.dismissNotice(id)} />;
        return (
          <Banner
            key={id}
            tone={kind === 'close_together' ? 'danger' : 'sky'}
            icon="triangleAlert"
            title={title}
            message={body}
            trailing={dismiss}
          />
        );
      })}
      <LowStock notices={notices.filter(({ kind }) => kind === 'low_stock')} />
    </>
  );
}
