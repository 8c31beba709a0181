import { describeWeight, doubtAboutWeight, usualWeightUnit, type Pet, type WeightUnit } from '@pet-care/core';
import { Button } from '@/components/ui/button';
import { closeSheet, openSheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

/** Asks about a weight that looks mistyped. Resolves to the grams to save, or to nothing if the person goes back. */
export async function confirmWeight(
  pet: Pet,
  grams: number,
  unit: WeightUnit,
  latestGrams?: number,
): Promise<number | undefined> {
  const doubt = doubtAboutWeight(pet, grams, latestGrams);
  if (!doubt) return grams;
  const say = (weight: number): string =>
    describeWeight(weight, usualWeightUnit(pet, weight, unit === 'g' ? 'kg' : unit));
  const { likelyGrams } = doubt;

  return new Promise((resolve) => {
    const answer = (chosen: number) => (): void => {
      resolve(chosen);
      closeSheet();
    };
    const content = (
      <>
        <Text>You entered {say(grams)}. Check the number and its unit.</Text>
        {likelyGrams && <Button label={`Save ${say(likelyGrams)}`} onPress={answer(likelyGrams)} />}
        <Button label={`Keep ${say(grams)}`} look="plain" onPress={answer(grams)} />
        <Button label="Change it" look="link" onPress={closeSheet} />
      </>
    );
    openSheet({ title: `Did you mean ${say(likelyGrams ?? grams)}?`, content, onClose: () => resolve(undefined) });
  });
}
