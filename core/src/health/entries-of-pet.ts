// A pet's weights and symptoms in time order, sorted once for each version of a table.
import type { Records } from '../records/records';
import type { Symptom } from '../records/symptom';
import type { Weight } from '../records/weight';
import { remembered } from '../remembered';

const NONE: readonly never[] = [];

function newestFirstByPet<Row extends { id: string; petId: string }>(
  timeOf: (row: Row) => string,
): (table: Record<string, Row>) => Map<string, Row[]> {
  const isLater = (a: Row, b: Row): boolean => (timeOf(a) === timeOf(b) ? a.id > b.id : timeOf(a) > timeOf(b));
  return remembered((table) => {
    const byPet = new Map<string, Row[]>();
    for (const row of Object.values(table)) {
      if (!byPet.has(row.petId)) byPet.set(row.petId, []);
      byPet.get(row.petId)!.push(row);
    }
    for (const rows of byPet.values()) rows.sort((a, b) => (isLater(a, b) ? -1 : 1));
    return byPet;
  });
}

const weightsByPet = newestFirstByPet<Weight>(({ measuredAt }) => measuredAt);
const symptomsByPet = newestFirstByPet<Symptom>(({ occurredAt }) => occurredAt);

/** Newest first. */
export const weightsOf = (records: Records, petId: string): readonly Weight[] =>
  weightsByPet(records.weights).get(petId) ?? NONE;

/** Newest first. */
export const symptomsOf = (records: Records, petId: string): readonly Symptom[] =>
  symptomsByPet(records.symptoms).get(petId) ?? NONE;
