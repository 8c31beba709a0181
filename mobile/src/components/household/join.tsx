// An invite that came by link or QR code. Opening one never joins by itself.
import { DISCLAIMER, Refusal } from '@pet-care/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDevice } from '@/components/shell/use-device';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState, Skeleton } from '@/components/ui/empty-state';
import { Screen, goBack } from '@/components/ui/screen';
import { failureMessage } from '@/components/ui/toast-store';
import { engine } from '@/state/current-engine';
import { OpenInApp } from './open-in-app';
import { ROLE_HINTS } from './role-words';

const openToday = (): void => router.dismissTo('/');

export async function join({ inviteCode }: { inviteCode: string }): Promise<void> {
  await engine.online.join(inviteCode);
  openToday();
}

export function Join({ code }: { code: string }): ReactNode {
  const name = useDevice(({ user }) => user?.displayName);
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['invitation', code],
    queryFn: () => engine.online.invitation(code),
    // Each look at a wrong code counts as a guess.
    refetchOnWindowFocus: false,
  });
  return (
    <Screen title="Invite">
      {isPending && <Skeleton heights={[260]} />}
      {error && (
        <EmptyState icon="info" title="This invite can't be opened" message={failureMessage(error)}>
          {error instanceof Refusal && error.status < 500 ? (
            <Button label="Enter another code" onPress={() => router.replace('/onboarding?way=join')} />
          ) : (
            <Button label="Try again" onPress={() => refetch()} />
          )}
        </EmptyState>
      )}
      {data?.isMember && (
        <EmptyState icon="house" title={`You are already in ${data.householdName}`} message="Its pets are on Today.">
          <Button label="Open Today" onPress={openToday} />
        </EmptyState>
      )}
      {data && !data.isMember && (
        <>
          <EmptyState
            icon="userPlus"
            title={`Join ${data.householdName}?`}
            message={`${data.ownerName} invites you as a ${data.role}. ${ROLE_HINTS[data.role]} The others will see you as ${name}.`}
          >
            <Button label="Join household" onPress={() => join({ inviteCode: code })} />
            <Button label="Not now" look="plain" onPress={goBack} />
          </EmptyState>
          <Banner tone="sky" icon="info" message={DISCLAIMER} />
          <OpenInApp code={code} />
        </>
      )}
    </Screen>
  );
}
