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
  createWeight: 'Add',
  editWeight: 'Change',
  deleteWeight: 'Delete',
  createSymptom: 'Add',
  editSymptom: 'Change',
  deleteSymptom: 'Delete',
  createDocument: 'Add',
  editDocument: 'Change',
  deleteDocument: 'Delete',
  createAppointment: 'Add',
  editAppointment: 'Change',
  deleteAppointment: 'Delete',
};

export function describeWrite(
  records: Records,
  { name, id }: Command,
): { householdId: string; label: string } | undefined {
  const described = (householdId: string, subject: string): { householdId: string; label: string } => ({
    householdId,
    label: `${VERBS[name]} “${subject}”`,
  });
  const [dose, titled, named, household] = [
    records.doseEvents[id],
    records.tasks[id] ?? records.documents[id] ?? records.appointments[id],
    records.pets[id] ?? records.medications[id],
    records.households[id],
  ];
  if (dose) return described(dose.householdId, doseHeading(records, dose));
  if (titled) return described(titled.householdId, titled.title);
  const entry = records.weights[id] ?? records.symptoms[id];
  if (entry) {
    return described(
      entry.householdId,
      `${records.pets[entry.petId]?.name}: ${'grams' in entry ? 'weight' : 'symptom'}`,
    );
  }
  if (named) return described(named.householdId, named.name);
  return household && described(id, household.name);
}
