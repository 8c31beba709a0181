// The owner's controls on a task.
import { dateAt, field, zoneOf, type Task, type TaskEdit } from '@pet-care/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { currentView } from '@/components/shell/use-device';
import { Button } from '@/components/ui/button';
import { FormPicker } from '@/components/ui/form-fields';
import { Row } from '@/components/ui/layout';
import { ask } from '@/components/ui/question';
import { goBack } from '@/components/ui/screen';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { SmallForm } from '@/components/ui/small-form';
import { engine } from '@/state/current-engine';

const edit = ({ id }: Task, body: TaskEdit): Promise<void> => engine.submit({ name: 'editTask', id, body });

function openPauseSheet(task: Task): void {
  const { records, now } = currentView();
  const today = dateAt(now, zoneOf(records, task.householdId));
  const schema = z.object({
    resumeDate: field.orNone(field.date.refine((date) => date > today, 'Choose a day after today.')),
  });
  const hint = `Optional. Without it, the task waits until you resume it.${task.steps ? ' A taper keeps its dates: paused days are left out.' : ''}`;
  const content = (
    <SmallForm
      schema={schema}
      initial={{ resumeDate: '' }}
      button="Pause"
      save={({ resumeDate }) => edit(task, { active: false, resumeDate }).then(closeSheet)}
    >
      <FormPicker name="resumeDate" mode="date" label="Resume on" hint={hint} optional />
    </SmallForm>
  );
  openSheet({ title: `Pause ${task.title}`, content });
}

async function deleteTask({ id, title }: Task): Promise<void> {
  const message = 'Its reminders stop for everyone. Its history stays.';
  if (!(await ask({ title: `Delete ${title}?`, message, confirm: 'Delete', isDestructive: true }))) return;
  await engine.submit({ name: 'deleteTask', id, body: {} });
  goBack();
}

export function TaskControls({ task, isPaused }: { task: Task; isPaused: boolean }): ReactNode {
  return (
    <Row wrap>
      <Button
        label="Edit"
        icon="pencil"
        look="soft"
        compact
        grow
        onPress={() => router.navigate(`/task/${task.id}/edit`)}
      />
      {isPaused ? (
        <Button label="Resume" icon="play" look="plain" compact grow onPress={() => edit(task, { active: true })} />
      ) : (
        <Button label="Pause" icon="pause" look="plain" compact grow onPress={() => openPauseSheet(task)} />
      )}
      <Button label="Delete" icon="trash" look="danger" compact grow onPress={() => deleteTask(task)} />
    </Row>
  );
}
