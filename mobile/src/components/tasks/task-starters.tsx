// Templates for a first task. They only fill in the form, and the medicine one suggests nothing.
import type { Pet, TaskType } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { TASK_TYPE_LOOKS } from './task-types';

export interface Starter {
  type: TaskType;
  title: string;
  times: string[];
}

export const STARTERS: Record<string, Starter> = {
  Medicine: { type: 'medication', title: '', times: ['08:00'] },
  Meals: { type: 'meal', title: 'Meal', times: ['07:30', '18:00'] },
  Walk: { type: 'walk', title: 'Walk', times: ['17:00'] },
};

export function TaskStarters({ pet }: { pet: Pet }): ReactNode {
  return Object.entries(STARTERS)
    .filter(([, { type }]) => type !== 'walk' || pet.species === 'dog')
    .map(([name, { type }]) => (
      <Button
        key={name}
        label={name}
        spokenAs={`Add ${name.toLowerCase()}`}
        icon={TASK_TYPE_LOOKS[type].icon}
        look="soft"
        compact
        onPress={() => router.push(`/task/new?petId=${pet.id}&starter=${name}`)}
      />
    ));
}
