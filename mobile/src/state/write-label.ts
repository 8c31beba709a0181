// Names a write for the list of those that couldn't be saved, and finds its household.
import { doseHeading, type Command, type CommandName, type Records } from '@pet-care/core';

const VERBS: Record<CommandName, string> = {
  createHousehold: 'Create',
  editHousehold: 'Change',
  createPet: 'Add',
  editPet: 'Change',
  deletePet: 'Delete',
  createMedication: 'Add',
  editMedication: 'Change',
  refillMedication: 'Refill',
  deleteMedication: 'Delete',
  createTask: 'Add',
  editTask: 'Change',
  deleteTask: 'Delete',
  takeDose: 'Confirm',
  reportDose: 'Confirm',
  skipDose: 'Skip',
  snoozeDose: 'Snooze',
  undoDoseAction: 'Undo',
  settleReport: 'Settle',
};

export function describeWrite(
  records: Records,
  { name, id }: Command,
): { householdId: string; label: string } | undefined {
  const described = (householdId: string, subject: string): { householdId: string; label: string } => ({
    householdId,
    label: `${VERBS[name]} “${subject}”`,
  });
  const [dose, task, named, household] = [
    records.doseEvents[id],
    records.tasks[id],
    records.pets[id] ?? records.medications[id],
    records.households[id],
  ];
  if (dose) return described(dose.householdId, doseHeading(records, dose));
  if (task) return described(task.householdId, task.title);
  if (named) return described(named.householdId, named.name);
  return household && described(id, household.name);
}
