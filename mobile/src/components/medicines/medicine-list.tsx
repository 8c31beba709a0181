import { REFILL_SIZES, describeAmount, describeSupply, supplies, type Supply } from '@pet-care/core';
import type { ReactNode } from 'react';
import { useMay, useView } from '@/components/shell/use-device';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Badge } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast-store';
import { engine } from '@/state/current-engine';
import { openCountSheet, openMedicineSheet } from './medicine-sheets';

function MedicineCard({ supply, petName }: { supply: Supply; petName?: string }): ReactNode {
  const { medication, isLow } = supply;
  const { id, name, unit, householdId } = medication;
  const [canRestock, canEdit] = [useMay(householdId, 'restock'), useMay(householdId, 'manage')];

  async function refill(doses: number): Promise<void> {
    await engine.submit({ name: 'refillMedication', id, body: { doses } });
    showToast({ message: `Added ${describeAmount(doses, unit)}`, detail: name });
  }

  return (
    <Card role="group" aria-label={name}>
      <Row gap="md">
        <Badge name="package" tone={isLow ? 'attention' : 'sky'} />
        <Column gap="none" grow>
          <Text look="strong">{name}</Text>
          <Caption>{[petName, describeSupply(supply)].filter(Boolean).join(' · ')}</Caption>
          {isLow && (
            <Text look="label" colour="attention">
              Low stock
            </Text>
          )}
        </Column>
        {canEdit && (
          <IconButton
            icon="pencil"
            label={`Edit ${name}`}
            colour="muted"
            onPress={() => openMedicineSheet(medication)}
          />
        )}
      </Row>
      {canRestock && (
        <Row wrap>
          {REFILL_SIZES.map((doses) => (
            <Button key={doses} label={`+${doses}`} look="soft" compact grow onPress={() => refill(doses)} />
          ))}
          <Button label="Set stock" look="plain" compact grow onPress={() => openCountSheet(medication)} />
        </Row>
      )}
    </Card>
  );
}

/** One pet's medicines, or with no pet, everyone's. */
export function MedicineList({ petId }: { petId?: string }): ReactNode {
  const { records, now } = useView();
  // By name, so that a card doesn't move from under the finger after a refill.
  const listed = supplies(records, now)
    .filter(({ medication }) => !petId || medication.petId === petId)
    .sort((a, b) => a.medication.name.localeCompare(b.medication.name));
  if (listed.length === 0) {
    return (
      <EmptyState
        icon="package"
        title="No stock is tracked"
        message="Choose “Track stock” in a task, and it counts down as doses are given."
      />
    );
  }
  return listed.map((supply) => (
    <MedicineCard
      key={supply.medication.id}
      supply={supply}
      petName={petId ? undefined : records.pets[supply.medication.petId]?.name}
    />
  ));
}
