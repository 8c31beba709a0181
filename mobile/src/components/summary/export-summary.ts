import type { Pet } from '@pet-care/core';
import { currentView } from '@/components/shell/use-device';
import { showToast } from '@/components/ui/toast-store';
import { exportPdf } from '@/lib/print';
import { engine } from '@/state/current-engine';
import { INCOMPLETE, summaryDocument } from './summary-document';

/** Made from this device's records, so it works with no connection. A new device first fetches the older ones. */
export async function exportSummary(pet: Pet): Promise<void> {
  if (engine.store.getState().hasOlderToFetch) await engine.sync();
  const { records, now } = currentView();
  const { preferences, hasOlderToFetch: isIncomplete } = engine.store.getState();
  if (isIncomplete) showToast({ message: INCOMPLETE, detail: 'Export again with a connection.', isWarning: true });
  await exportPdf(summaryDocument(records, pet, { preferredUnit: preferences.weightUnit, now, isIncomplete }));
}
