import type { z } from 'zod';
import { membershipId, type householdEditInput, type newHouseholdInput } from '../records/household';
import { authorise } from '../roles';
import { latestRevision, revise } from '../schedule/revisions';
import { toIso } from '../time/calendar';
import { editedFields, type Changes, type Situation } from './decision';

export function createHousehold(
  { actor, now }: Situation,
  id: string,
  input: z.output<typeof newHouseholdInput>,
): Changes {
  const createdAt = toIso(now);
  return {
    households: [{ ...input, ownerId: actor.id, createdAt }],
    memberships: [
      {
        id: membershipId(id, actor.id),
        householdId: id,
        userId: actor.id,
        displayName: actor.displayName,
        role: 'owner',
        joinedAt: createdAt,
        leftAt: null,
      },
    ],
  };
}

export function editHousehold(
  { records, actor, now }: Situation,
  id: string,
  edit: z.output<typeof householdEditInput>,
): Changes {
  authorise(records, id, actor.id, 'manage');
  const household = { ...records.households[id]!, ...editedFields(edit) };
  const editedAt = edit.editedAt ? Date.parse(edit.editedAt) : now;
  const tasks = Object.values(records.tasks)
    .filter((task) => task.householdId === id && !task.deletedAt)
    .filter((task) => latestRevision(task).timeZone !== household.timeZone)
    .map((task) => revise(task, latestRevision(task).schedule, household.timeZone, editedAt, now));
  return { households: [household], tasks };
}
