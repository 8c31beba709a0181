import type { ReactNode } from 'react';
import { MedicineList } from '@/components/medicines/medicine-list';
import { Screen } from '@/components/ui/screen';

export default function MedicinesRoute(): ReactNode {
  return (
    <Screen title="Medicine stock">
      <MedicineList />
    </Screen>
  );
}
