import { dateAt, formatDate, type PetDocument, type StoredFile } from '@pet-care/core';
import type { IconName } from '@/components/ui/icon';

export const CATEGORIES: Record<PetDocument['category'], { label: string; icon: IconName }> = {
  vaccine: { label: 'Vaccine', icon: 'syringe' },
  lab: { label: 'Lab result', icon: 'activity' },
  prescription: { label: 'Prescription', icon: 'pill' },
  other: { label: 'Other', icon: 'fileText' },
};

/** "PDF · 2.0 MB" */
export function describeFile({ mimeType, sizeBytes }: Omit<StoredFile, 'key'>): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  const size = kilobytes < 1000 ? `${kilobytes}\u00a0KB` : `${(kilobytes / 1024).toFixed(1)}\u00a0MB`;
  return `${mimeType.split('/')[1]!.toUpperCase()} · ${size}`;
}

/** "Lab result · 6 Jan 2027" */
export const describeDocument = ({ category, uploadedAt }: PetDocument, zone: string): string =>
  `${CATEGORIES[category].label} · ${formatDate(dateAt(Date.parse(uploadedAt), zone), 'D MMM YYYY')}`;
