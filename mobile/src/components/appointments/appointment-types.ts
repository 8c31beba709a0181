import type { AppointmentType } from '@pet-care/core';
import type { IconName } from '@/components/ui/icon';

export const APPOINTMENT_TYPE_LOOKS: Record<AppointmentType, { label: string; icon: IconName }> = {
  vet: { label: 'Vet visit', icon: 'stethoscope' },
  vaccine: { label: 'Vaccine', icon: 'syringe' },
  surgery: { label: 'Surgery', icon: 'heartPulse' },
  grooming: { label: 'Grooming', icon: 'scissors' },
};
