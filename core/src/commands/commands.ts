// Every write that can wait in a device's queue: its route, its input and its rule.
// The app's optimistic update and the server's decision both go through `decide`.
import { z } from 'zod';
import { newAppointmentInput, appointmentEditInput } from '../records/appointment';
import { newDocumentInput, documentEditInput } from '../records/document';
import { settleInput, skipInput, snoozeInput, takenInput, undoInput } from '../records/dose';
import { householdEditInput, newHouseholdInput } from '../records/household';
import { medicationEditInput, newMedicationInput, refillInput } from '../records/medication';
import { newPetInput, petEditInput } from '../records/pet';
import { withRecords, withoutEntries, withoutPets, type Records } from '../records/records';
import { newSymptomInput, symptomEditInput } from '../records/symptom';
import { newTaskInput, taskEditInput } from '../records/task';
import { newWeightInput, weightEditInput } from '../records/weight';
import { appointmentRules } from './appointments';
import type { Changes, Situation } from './decision';
import { documentRules } from './documents';
import { reportDose, settleReport, skipDose, snoozeDose, takeDose, undoDoseAction } from './doses';
import { symptomRules, weightRules } from './health';
import { createHousehold, editHousehold } from './households';
import { createMedication, deleteMedication, editMedication, refillMedication } from './medications';
import { createPet, deletePet, editPet } from './pets';
import { createTask, deleteTask, editTask } from './tasks';

interface Definition<Body> {
  method: 'POST' | 'PATCH' | 'DELETE';
  path: string;
  input: z.ZodType<Body>;
  rule(situation: Situation, id: string, body: Body): Changes;
}

function command<Body>(
  method: Definition<Body>['method'],
  path: string,
  input: z.ZodType<Body>,
  rule: Definition<Body>['rule'],
): Definition<Body> {
  return { method, path, input, rule };
}

const nothing = z.object({});

export const COMMANDS = {
  createHousehold: command('POST', '/households', newHouseholdInput, createHousehold),
  editHousehold: command('PATCH', '/households/:id', householdEditInput, editHousehold),
  createPet: command('POST', '/pets', newPetInput, createPet),
  editPet: command('PATCH', '/pets/:id', petEditInput, editPet),
  deletePet: command('DELETE', '/pets/:id', nothing, deletePet),
  createMedication: command('POST', '/medications', newMedicationInput, createMedication),
  editMedication: command('PATCH', '/medications/:id', medicationEditInput, editMedication),
  refillMedication: command('POST', '/medications/:id/refill', refillInput, refillMedication),
  deleteMedication: command('DELETE', '/medications/:id', nothing, deleteMedication),
  createTask: command('POST', '/tasks', newTaskInput, createTask),
  editTask: command('PATCH', '/tasks/:id', taskEditInput, editTask),
  deleteTask: command('DELETE', '/tasks/:id', nothing, deleteTask),
  takeDose: command('POST', '/dose-events/:id/taken', takenInput, takeDose),
  reportDose: command('POST', '/dose-events/:id/report', takenInput, reportDose),
  skipDose: command('POST', '/dose-events/:id/skip', skipInput, skipDose),
  snoozeDose: command('POST', '/dose-events/:id/snooze', snoozeInput, snoozeDose),
  undoDoseAction: command('POST', '/dose-events/:id/undo', undoInput, undoDoseAction),
  settleReport: command('POST', '/dose-events/:id/settle', settleInput, settleReport),
  createWeight: command('POST', '/weights', newWeightInput, weightRules.create),
  editWeight: command('PATCH', '/weights/:id', weightEditInput, weightRules.edit),
  deleteWeight: command('DELETE', '/weights/:id', nothing, weightRules.remove),
  createSymptom: command('POST', '/symptoms', newSymptomInput, symptomRules.create),
  editSymptom: command('PATCH', '/symptoms/:id', symptomEditInput, symptomRules.edit),
  deleteSymptom: command('DELETE', '/symptoms/:id', nothing, symptomRules.remove),
  createDocument: command('POST', '/documents', newDocumentInput, documentRules.create),
  editDocument: command('PATCH', '/documents/:id', documentEditInput, documentRules.edit),
  deleteDocument: command('DELETE', '/documents/:id', nothing, documentRules.remove),
  createAppointment: command('POST', '/appointments', newAppointmentInput, appointmentRules.create),
  editAppointment: command('PATCH', '/appointments/:id', appointmentEditInput, appointmentRules.edit),
  deleteAppointment: command('DELETE', '/appointments/:id', nothing, appointmentRules.remove),
};

export type CommandName = keyof typeof COMMANDS;
export type CommandBody<Name extends CommandName> = z.output<(typeof COMMANDS)[Name]['input']>;

/** `id` is the record that the command makes or acts on. */
export type Command = { [Name in CommandName]: { name: Name; id: string; body: CommandBody<Name> } }[CommandName];

/** Throws a Refusal when the command breaks a rule. */
export function decide(situation: Situation, { name, id, body }: Command): Changes {
  return (COMMANDS[name] as Definition<unknown>).rule(situation, id, body);
}

export const withChanges = (records: Records, changes: Changes): Records =>
  withoutEntries(withoutPets(withRecords(records, changes), changes.deletedPetIds ?? []), changes.deletedEntries ?? []);
