import {
  dateAt,
  daysUntil,
  describePet,
  formatDate,
  isUpcoming,
  mayChangeEntry,
  nameOf,
  plural,
  timeInBothZones,
  zoneOf,
  type Appointment,
  type Pet,
} from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PetBadge } from '@/components/pets/pet-badge';
import { useMay, useView } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { Card, ListCard, ListRow } from '@/components/ui/card';
import { Badge } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { ask } from '@/components/ui/question';
import { Screen, goBack } from '@/components/ui/screen';
import { Caption, Text } from '@/components/ui/text';
import { engine } from '@/state/current-engine';
import { AlertTimes } from './alert-times';
import { APPOINTMENT_TYPE_LOOKS } from './appointment-types';

function describeDistance(days: number): string {
  if (Math.abs(days) <= 1) return ['Yesterday', 'Today', 'Tomorrow'][days + 1]!;
  const count = Math.abs(days);
  const length =
    count < 21
      ? plural(count, 'day')
      : count < 90
        ? plural(Math.round(count / 7), 'week')
        : plural(Math.round(count / 30.44), 'month');
  return days > 0 ? `In ${length}` : `${length} ago`;
}

async function deleteAppointment({ id, title }: Appointment, isComing: boolean): Promise<void> {
  const message = isComing
    ? "Its alerts stop for everyone. This doesn't cancel it with the clinic."
    : "It is removed for everyone, and can't be brought back.";
  if (!(await ask({ title: `Delete ${title}?`, message, confirm: 'Delete', isDestructive: true }))) return;
  await engine.submit({ name: 'deleteAppointment', id, body: {} });
  goBack();
}

function Fact({ name, value }: { name: string; value: string | null }): ReactNode {
  return (
    value && (
      <Column gap="none">
        <Text look="label" colour="muted">
          {name}
        </Text>
        <Text selectable>{value}</Text>
      </Column>
    )
  );
}

export function AppointmentDetail({ appointment, pet }: { appointment: Appointment; pet: Pet }): ReactNode {
  const { records, now, userId } = useView();
  const { id, householdId } = appointment;
  const mayAdd = useMay(householdId, 'record');
  const zone = zoneOf(records, householdId);
  const startsAt = Date.parse(appointment.startsAt);
  const isComing = isUpcoming(appointment, now);
  const { label, icon } = APPOINTMENT_TYPE_LOOKS[appointment.type];
  const tone = isComing ? 'sky' : 'muted';

  return (
    <Screen title={label}>
      <Column gap="sm">
        <Row>
          <Badge name={icon} tone={tone} />
          <Text look="strong" colour={tone} style={{ flex: 1 }}>
            {describeDistance(daysUntil(records, appointment, now))}
          </Text>
        </Row>
        <Text look="title">{appointment.title}</Text>
      </Column>
      <Card>
        <Fact
          name="When"
          value={`${formatDate(dateAt(startsAt, zone), 'dddd D MMMM YYYY')} at ${timeInBothZones(startsAt, zone, engine.timeZone())}`}
        />
        <Fact name="Clinic" value={appointment.clinic} />
        <Fact name="Notes" value={appointment.notes} />
        {isComing && <AlertTimes startsAt={startsAt} householdId={householdId} />}
      </Card>
      <ListCard>
        <ListRow
          title={pet.name}
          detail={describePet(pet)}
          leading={<PetBadge pet={pet} size={48} />}
          onPress={() => router.navigate(`/pet/${pet.id}?part=appointments`)}
        />
      </ListCard>
      {!isComing && mayAdd && (
        <Button
          label="Book the next one"
          icon="calendarPlus"
          onPress={() => router.navigate(`/appointment/new?petId=${pet.id}&after=${id}`)}
        />
      )}
      {mayChangeEntry(records, 'appointments', appointment, userId) && (
        <Row wrap>
          <Button
            label="Edit"
            icon="pencil"
            look="soft"
            grow
            onPress={() => router.navigate(`/appointment/${id}/edit`)}
          />
          <Button
            label="Delete"
            icon="trash"
            look="danger"
            grow
            onPress={() => deleteAppointment(appointment, isComing)}
          />
        </Row>
      )}
      <Caption
        style={{ textAlign: 'center' }}
      >{`Added by ${nameOf(records, householdId, appointment.createdBy)}`}</Caption>
    </Screen>
  );
}
