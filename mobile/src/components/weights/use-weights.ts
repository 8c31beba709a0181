import { WEIGHT_UNITS, usualWeightUnit, weightsOf, type Pet, type Weight, type WeightUnit } from '@pet-care/core';
import { useDevice } from '@/components/shell/use-device';

export const UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => [unit, unit] as const);

/** A pet's weights, newest first, and the unit to show them in until the person chooses another. */
export const useWeights = (pet: Pet): { weights: readonly Weight[]; usualUnit: WeightUnit } =>
  useDevice(({ records, preferences }) => {
    const weights = weightsOf(records, pet.id);
    return { weights, usualUnit: usualWeightUnit(pet, weights[0]?.grams, preferences.weightUnit) };
  });
