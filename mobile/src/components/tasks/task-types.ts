import type { TaskType } from '@pet-care/core';
import type { IconName } from '@/components/ui/icon';

export const TASK_TYPE_LOOKS: Record<TaskType, { label: string; icon: IconName }> = {
  medication: { label: 'Medicine', icon: 'pill' },
  injection: { label: 'Injection', icon: 'syringe' },
  drops: { label: 'Drops', icon: 'droplet' },
  chewable: { label: 'Chewable', icon: 'bone' },
  vitamin: { label: 'Vitamin', icon: 'leaf' },
  meal: { label: 'Meal', icon: 'utensils' },
  walk: { label: 'Walk', icon: 'footprints' },
  other: { label: 'Chore', icon: 'listChecks' },
};
