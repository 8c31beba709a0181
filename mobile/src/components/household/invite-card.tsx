import { describeMoment, type Household, type Role } from '@pet-care/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useView } from '@/components/shell/use-device';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/chips';
import { Skeleton } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import { Caption, ErrorText, Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast-store';
import { copyText } from '@/lib/clipboard';
import { engine } from '@/state/current-engine';

const ROLE_OPTIONS = [
  ['member', 'Member'],
  ['sitter', 'Sitter'],
] as const;

const ROLE_HINTS: Partial<Record<Role, string>> = {
  member: 'A member confirms doses and refills stock.',
  sitter: 'A sitter confirms doses and reads instructions.',
};

export function InviteCard({ household, memberCount }: { household: Household; memberCount: number }): ReactNode {
  const { now } = useView();
  const [role, setRole] = useState<Role>('member');
  const queries = useQueryClient();
  // Removing a member ends the code, so it is read again when the count changes.
  const queryKey = ['invite', household.id, memberCount];
  const {
    data: invite,
    isPending,
    error,
  } = useQuery({ queryKey, queryFn: () => engine.online.currentInvite(household.id) });

  async function makeCode(): Promise<void> {
    const made = await engine.online.newInvite(household.id, role);
    await queries.cancelQueries({ queryKey });
    queries.setQueryData(queryKey, made);
  }

  return (
    <Card>
      {isPending && <Skeleton heights={[56]} />}
      <ErrorText>{error?.message}</ErrorText>
      {invite && (
        <Row>
          <Column gap="none" grow>
            <Text look="display" selectable testID="invite-code" style={{ letterSpacing: 6 }}>
              {invite.inviteCode}
            </Text>
            <Caption>{`Joins as a ${invite.role}. Expires ${describeMoment(invite.inviteExpiresAt, household.timeZone, now)}.`}</Caption>
          </Column>
          <IconButton
            icon="copy"
            label="Copy the code"
            colour="sky"
            onPress={() => copyText(invite.inviteCode).then(() => showToast({ message: 'Code copied' }))}
          />
        </Row>
      )}
      <Field label="Role" hint={ROLE_HINTS[role]}>
        <Choice label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
      </Field>
      <Button
        label={invite ? 'Replace the code' : 'Make an invite code'}
        icon="userPlus"
        look={invite ? 'plain' : 'main'}
        onPress={makeCode}
      />
    </Card>
  );
}
