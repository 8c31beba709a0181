import { addDays, appointmentsForDay, buildDay, dateAt, may, timeAt, type Pet } from '@pet-care/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { AlarmBanner } from '@/components/alarms/alarm-banners';
import { DayAppointments } from '@/components/appointments/day-appointments';
import { NoPets } from '@/components/pets/pet-list';
import { petsInOrder } from '@/components/pets/pet-badge';
import { useView } from '@/components/shell/use-device';
import { TaskStarters } from '@/components/tasks/task-starters';
import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { LongList } from '@/components/ui/long-list';
import { Caption, Text } from '@/components/ui/text';
import { alarmHelp } from '@/lib/lifecycle';
import { engine } from '@/state/current-engine';
import { space } from '@/theme';
import { SyncBanners } from './device-banners';
import { NoticeBanners } from './notice-banners';
import { PetFilter } from './pet-filter';
import { rowContent } from './row-content';
import { SummaryCard } from './summary-card';
import { todayItems, type TodayItem } from './today-items';
import { TodayRow } from './today-row';

const DRAWN_AHEAD = 1000;

function NothingScheduled({ pet, dayOffset }: { pet?: Pet; dayOffset: number }): ReactNode {
  const { records, now, userId } = useView();
  if (!pet) return <NoPets />;
  const canAdd = may(records, pet.householdId, userId, 'manage');
  const hasAppointments = appointmentsForDay(records, dayOffset, now).near.length > 0;
  const message = canAdd
    ? `Add a care task for ${pet.name}, and it will show here when it is due.`
    : 'Care tasks show here on the days that they are due.';
  return (
    <EmptyState
      icon="sunrise"
      title={`${hasAppointments ? 'No care tasks' : 'Nothing scheduled'} ${['yesterday', 'today', 'tomorrow'][dayOffset + 1]}`}
      message={message}
    >
      {canAdd && <TaskStarters pet={pet} />}
    </EmptyState>
  );
}

export function TodayList(): ReactNode {
  const { records, now } = useView();
  const [dayOffset, setDayOffset] = useState(0);
  const [chosenPetId, choosePet] = useState<string>();
  const [showsSkipped, setShowsSkipped] = useState(false);

  const petTable = records.pets;
  const pets = useMemo(() => petsInOrder({ pets: petTable }), [petTable]);
  const chosenPet = pets.find(({ id }) => id === chosenPetId);
  const day = useMemo(() => buildDay(records, dayOffset, now), [records, dayOffset, now]);
  const items = todayItems(records, day, chosenPet?.id, showsSkipped);
  const deviceZone = engine.timeZone();
  const homeZone = Object.values(records.households)[0]?.timeZone ?? deviceZone;
  const hasReminders =
    Object.values(records.tasks).some(({ deletedAt }) => !deletedAt) || Object.keys(records.appointments).length > 0;

  function renderItem({ item }: { item: TodayItem }): ReactElement {
    if (item.kind === 'row') {
      return (
        <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
          <TodayRow key={item.key} {...rowContent(records, item.row, now, dayOffset === 0, deviceZone)} />
        </CardSlice>
      );
    }
    return (
      <View style={{ paddingTop: space.lg, paddingBottom: space.sm, alignItems: 'flex-start' }}>
        {item.kind === 'heading' ? (
          <Text look="heading" colour={item.isUrgent ? 'danger' : 'ink'}>
            {item.title}
          </Text>
        ) : (
          <Button
            label={`Skipped (${item.count})`}
            icon={showsSkipped ? 'chevronUp' : 'chevronDown'}
            look="link"
            compact
            onPress={() => setShowsSkipped(!showsSkipped)}
          />
        )}
      </View>
    );
  }

  const header = (
    <Column>
      <SummaryCard
        date={addDays(dateAt(now, homeZone), dayOffset)}
        time={timeAt(now, deviceZone)}
        dayOffset={dayOffset}
        rows={[...day.overdue, ...day.carriedOver, ...day.scheduled]}
        onStep={setDayOffset}
      />
      <NoticeBanners />
      <SyncBanners deviceZone={deviceZone} />
      {hasReminders && <AlarmBanner />}
      <PetFilter pets={pets} petId={chosenPet?.id} onChange={choosePet} />
      <DayAppointments part="near" dayOffset={dayOffset} petId={chosenPet?.id} />
      {items.length === 0 && <NothingScheduled pet={chosenPet ?? pets[0]} dayOffset={dayOffset} />}
    </Column>
  );

  return (
    <LongList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      drawDistance={DRAWN_AHEAD}
      ListHeaderComponent={header}
      ListFooterComponent={
        <>
          <DayAppointments part="later" dayOffset={dayOffset} petId={chosenPet?.id} />
          <Caption style={{ paddingTop: space.lg, textAlign: 'center' }}>{hasReminders && alarmHelp.limit}</Caption>
        </>
      }
    />
  );
}
