import type { ReactNode } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useView } from '@/components/shell/use-device';
import { later } from '@/components/shell/later';
import { MissingScreen } from '@/components/ui/empty-state';

const TaskHistory = later('TaskHistory');

export default function TaskRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const task = useView().records.tasks[id];
  return task ? <TaskHistory task={task} /> : <MissingScreen subject="task" />;
}
