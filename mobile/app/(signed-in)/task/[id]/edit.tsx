import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useMay, useView } from '@/components/shell/use-device';
import { later } from '@/components/shell/later';
import { MissingScreen } from '@/components/ui/empty-state';

const TaskForm = later('TaskForm');

export default function EditTaskRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { records } = useView();
  const task = records.tasks[id];
  const isOwner = useMay(task?.householdId, 'manage');
  return task && isOwner ? <TaskForm pet={records.pets[task.petId]!} task={task} /> : <MissingScreen subject="task" />;
}
