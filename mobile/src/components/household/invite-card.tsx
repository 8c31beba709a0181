import { isExpired, toIso, type Household, type Invite, type Role } from '@pet-care/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useView } from '@/components/shell/use-device';
import { useCovered } from '@/components/subscription/use-covered';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/chips';
import { Skeleton } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { Caption, ErrorText } from '@/components/ui/text';
import { isFinal } from '@/state/backend';
import { engine } from '@/state/current-engine';
import { InviteCode } from './invite-code';
import { ROLE_HINTS } from './role-words';

const RETRY_DELAY = 3000;

const ROLE_OPTIONS = [
  ['member', 'Member'],
  ['sitter', 'Sitter'],
] as const;

export function InviteCard({ household, memberCount }: { household: Household; memberCount: number }): ReactNode {
  const { records, now } = useView();
  const isCovered = useCovered(household.id);
  const [chosenRole, setRole] = useState<Role>();
  const queries = useQueryClient();
  // Removing a member ends the code, so it is read again when the count changes.
  const queryKey = ['invite', household.id, memberCount];
  const queryFn = (): Promise<Invite | null> => engine.online.currentInvite(household.id);
  const { data, isPending, error } = useQuery({
    queryKey,
    queryFn,
    refetchInterval: ({ state }) => !!state.error && !isFinal(state.error) && RETRY_DELAY,
  });
  const invite = data && data.inviteExpiresAt > toIso(now) && !isExpired(records, household.id) ? data : undefined;
  // Replacing a sitter's code must not quietly make a member's.
  const role = chosenRole ?? data?.role ?? 'member';

  async function makeCode(): Promise<void> {
    if (!isCovered()) return;
    const made = await engine.online.newInvite(household.id, role);
    await queries.cancelQueries({ queryKey });
    queries.setQueryData(queryKey, made);
  }

  return (
    <>
      {isPending && <Skeleton heights={[56]} />}
      {invite && (
        <Card>
          <InviteCode household={household} invite={invite} />
        </Card>
      )}
      <Card>
        <ErrorText>{error?.message}</ErrorText>
        <Field label="Role" hint={ROLE_HINTS[role]}>
          <Choice label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
        </Field>
        <Button
          label={invite ? 'Replace the code' : 'Make an invite code'}
          icon={invite ? 'refreshCw' : 'userPlus'}
          look={invite ? 'plain' : 'main'}
          onPress={makeCode}
        />
        <Caption>{invite ? 'The code above then stops working.' : 'A code works for 7 days.'}</Caption>
      </Card>
    </>
  );
}
