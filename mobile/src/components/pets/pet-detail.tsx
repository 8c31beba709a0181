import { describePet, type Pet } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AppointmentList } from '@/components/appointments/appointment-list';
import { DocumentList } from '@/components/documents/document-list';
import { useCachePetFiles } from '@/components/media/use-files';
import { MedicineList } from '@/components/medicines/medicine-list';
import { useMay } from '@/components/shell/use-device';
import { exportSummary } from '@/components/summary/export-summary';
import { useHealthPart } from '@/components/symptoms/health-part';
import { ScheduleList } from '@/components/tasks/schedule-list';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { LongList } from '@/components/ui/long-list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useWeightPart } from '@/components/weights/weight-part';
import { PetBadge } from './pet-badge';
import type { PetPart } from './pet-part';
import { PetProfile } from './pet-profile';

const TABS = [
  [
    ['schedule', 'Schedule'],
    ['medicines', 'Medicines'],
    ['weight', 'Weight'],
    ['health', 'Health'],
  ],
  [
    ['documents', 'Documents'],
    ['appointments', 'Appointments'],
    ['profile', 'Profile'],
  ],
] as const;
type PartName = (typeof TABS)[number][number][0];

export function PetDetail({ pet, part }: { pet: Pet; part?: string }): ReactNode {
  const isOwner = useMay(pet.householdId, 'manage');
  useCachePetFiles(pet);
  const open = TABS.flat().find(([name]) => name === part)?.[0] ?? 'schedule';
  const parts: Record<PartName, PetPart> = {
    schedule: { top: <ScheduleList pet={pet} /> },
    medicines: { top: <MedicineList petId={pet.id} /> },
    weight: useWeightPart(pet),
    health: useHealthPart(pet),
    documents: { top: <DocumentList pet={pet} /> },
    appointments: { top: <AppointmentList pet={pet} /> },
    profile: { top: <PetProfile pet={pet} /> },
  };
  const { top, rows = [], renderRow } = parts[open];

  const actions = isOwner && (
    <>
      <Button label="Export PDF" icon="share" look="link" compact onPress={() => exportSummary(pet)} />
      <IconButton icon="pencil" label="Edit pet" onPress={() => router.navigate(`/pet/${pet.id}/edit`)} />
    </>
  );
  const header = (
    <Column gap="lg">
      <Row gap="lg">
        <PetBadge pet={pet} size={72} />
        <Column gap="none" grow>
          <Text look="title">{pet.name}</Text>
          <Text colour="muted">{describePet(pet)}</Text>
        </Column>
      </Row>
      {pet.allergies.length > 0 && (
        <Banner tone="danger" icon="info" message={`Allergies: ${pet.allergies.join(', ')}`} />
      )}
      <Segments
        label="Section"
        areTabs
        groups={TABS}
        value={open}
        onChange={(name) => router.setParams({ part: name })}
      />
      {top}
    </Column>
  );
  // One list serves every part, so that the tabs keep their place and the keyboard's focus.
  return (
    <Screen title="" action={actions} isList>
      <LongList
        data={rows}
        renderItem={({ item, index }) => renderRow?.(item, index) ?? null}
        keyExtractor={({ id }) => id}
        getItemType={() => open}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}
