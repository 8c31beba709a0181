import type { z } from 'zod';
import type { newSymptomInput } from '../records/symptom';
import type { newWeightInput } from '../records/weight';
import { entryRules } from './entries';

export const weightRules = entryRules<'weights', z.output<typeof newWeightInput>>('weights', (weight) => weight);

export const symptomRules = entryRules<'symptoms', z.output<typeof newSymptomInput>>('symptoms', (symptom) => symptom);
