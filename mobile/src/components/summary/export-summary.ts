import type { Pet } from '@pet-care/core';
import { currentView } from '@/components/shell/use-device';
import { exportPdf } from '@/lib/print';
import { engine } from '@/state/current-engine';
import { summaryDocument } from './summary-document';

/** Made from this device's records, so it works with no connection. */
export function exportSummary(pet: Pet): Promise<void> {
  const { records, now } = currentView();
  return exportPdf(summaryDocument(records, pet, engine.store.getState().preferences.weightUnit, now));
}
