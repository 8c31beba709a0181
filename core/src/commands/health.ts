import type { z } from 'zod';
import { symptomProblem, type newSymptomInput } from '../records/symptom';
import type { newWeightInput } from '../records/weight';
import { badInput } from '../refusal';
import { SIGNS } from '../species';
import { toIso } from '../time/calendar';
import { editedFields, tapTime } from './decision';
import { entryRules } from './entries';

export const weightRules = entryRules<'weights', z.output<typeof newWeightInput>>('weights', (weight, { now }) => ({
  ...weight,
  measuredAt: toIso(tapTime(weight.measuredAt, now)),
}));

const checkedSymptoms = entryRules<'symptoms', z.output<typeof newSymptomInput>>('symptoms', (symptom, { now }) => {
  const problem = symptomProblem(symptom);
  if (problem) throw badInput(problem.field, problem.cause);
  return { ...symptom, occurredAt: toIso(tapTime(symptom.occurredAt, now)) };
});

export const symptomRules: typeof checkedSymptoms = {
  ...checkedSymptoms,
  /** A change of sign drops the severity or duration that the new one doesn't take. */
  edit(situation, id, edit) {
    const sign = edit.type && SIGNS[edit.type];
    const dropped = sign && {
      ...(sign.isEvent && { severity: null }),
      ...(!sign.takesDuration && { durationSeconds: null }),
    };
    return checkedSymptoms.edit(situation, id, { ...dropped, ...editedFields(edit) });
  },
};
