import { ROLES, capitalise, currentMembers, plural, type Household, type Membership } from '@pet-care/core';
import type { ReactNode } from 'react';
import { countUnsent } from '@/components/account/sign-out';
import { useMay, useView } from '@/components/shell/use-device';
import { Button, IconButton } from '@/components/ui/button';
import { ListCard, ListRow, Section } from '@/components/ui/card';
import { Badge } from '@/components/ui/icon';
import { ask } from '@/components/ui/question';
import { Screen, goBack } from '@/components/ui/screen';
import { engine } from '@/state/current-engine';
import { openHouseholdSheet } from './household-sheet';
import { InviteCard } from './invite-card';

async function revoke({ householdId, userId, displayName }: Membership): Promise<void> {
  const message = 'They lose access, and the invite code stops working. Their name stays in the history.';
  if (await ask({ title: `Remove ${displayName}?`, message, confirm: 'Remove', isDestructive: true })) {
    await engine.online.removeMember(householdId, userId);
  }
}

async function leave({ id, name }: Household, userId: string): Promise<void> {
  const unsent = await countUnsent(id);
  const loss = unsent > 0 ? `${plural(unsent, 'change')} of yours could not be sent, and will be lost. ` : '';
  const message = `${loss}Its pets and reminders go from this device. You need an invite to come back.`;
  if (!(await ask({ title: `Leave ${name}?`, message, confirm: 'Leave', isDestructive: true }))) return;
  await engine.online.removeMember(id, userId);
  goBack();
}

export function HouseholdDetail({ household }: { household: Household }): ReactNode {
  const { records, userId } = useView();
  const isOwner = useMay(household.id, 'manage');
  const members = currentMembers(records, household.id).sort(
    (a, b) => ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.displayName.localeCompare(b.displayName),
  );
  const edit = isOwner && (
    <IconButton icon="pencil" label="Edit household" onPress={() => openHouseholdSheet(household)} />
  );
  return (
    <Screen title={household.name} action={edit}>
      <ListCard>
        {members.map((member) => (
          <ListRow
            key={member.id}
            title={member.displayName + (member.userId === userId ? ' (you)' : '')}
            detail={capitalise(member.role)}
            trailing={
              isOwner &&
              member.userId !== userId && (
                <Button
                  label="Remove"
                  spokenAs={`Remove ${member.displayName}`}
                  look="plain"
                  compact
                  onPress={() => revoke(member)}
                />
              )
            }
          />
        ))}
      </ListCard>
      {isOwner && (
        <Section title="Invite someone">
          <InviteCard household={household} memberCount={members.length} />
        </Section>
      )}
      <ListCard>
        <ListRow
          title={household.timeZone}
          detail="Schedules follow this time zone, wherever each phone is."
          leading={<Badge name="globe" />}
        />
      </ListCard>
      {!isOwner && <Button label="Leave household" look="danger" onPress={() => leave(household, userId)} />}
    </Screen>
  );
}
