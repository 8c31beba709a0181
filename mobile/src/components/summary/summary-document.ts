// The summary for a vet, as one HTML document that loads nothing. All five sections always print.
import {
  DISCLAIMER,
  ID_LABELS,
  activeMedicines,
  asFileName,
  buildWeightChart,
  countSigns,
  dateAt,
  dayOfDate,
  describeSeverity,
  describeSymptomLength,
  describeWeight,
  describeWeightChange,
  formatDate,
  petFacts,
  plural,
  signLabel,
  symptomsOf,
  timeAt,
  usualWeightUnit,
  weightsOf,
  zoneOf,
  type Pet,
  type Records,
  type WeightUnit,
} from '@pet-care/core';
import { markup, table, typed, type Content } from './markup';
import { STYLES, chartPicture } from './paper';

export const INCOMPLETE = 'Older weights and symptoms may be missing';

const WEIGHTS_LISTED = 8;

interface Subject {
  records: Records;
  pet: Pet;
  zone: string;
  today: string;
  preferredUnit: WeightUnit;
}

const NONE = markup`<p class="quiet">None recorded.</p>`;

const dateOf = (instant: string, zone: string): string => formatDate(dateAt(Date.parse(instant), zone), 'D MMM YYYY');

const allergies = ({ pet }: Subject): Content =>
  pet.allergies.length === 0
    ? NONE
    : markup`<p class="allergies">${pet.allergies.map((allergy, index) => [index > 0 && ', ', typed(allergy)])}</p>`;

function identification({ pet, today }: Subject): Content {
  const others = petFacts(pet, today).ids.filter(([name, value]) => value && name !== ID_LABELS.microchipId);
  return [
    pet.microchipId ? markup`<p><b>${typed(pet.microchipId)}</b></p>` : NONE,
    others.map(([name, value]) => markup`<p>${name}: <b>${typed(value)}</b></p>`),
  ];
}

function medications({ records, pet, today }: Subject): Content {
  const rows = activeMedicines(records, pet, today).map(({ name, amount, schedule, instructions }) => [
    markup`<b>${typed(name)}</b>`,
    typed(amount),
    schedule,
    typed(instructions),
  ]);
  return rows.length === 0 ? NONE : table('medicines', ['Medicine', 'Amount', 'Schedule', 'Instructions'], rows);
}

function weightTrend({ records, pet, zone, today, preferredUnit }: Subject): Content {
  const weights = weightsOf(records, pet.id);
  const unit = usualWeightUnit(pet, weights[0]?.grams, preferredUnit);
  const chart = buildWeightChart(weights, { range: 'All', unit, zone, today: dayOfDate(today) });
  if (!chart) return NONE;
  const rows = weights.slice(0, WEIGHTS_LISTED).map(({ measuredAt, grams, note }, index) => {
    const before = weights[index + 1];
    const change = before && describeWeightChange(before.grams, grams, unit);
    return [dateOf(measuredAt, zone), markup`<b>${describeWeight(grams, unit)}</b>`, change, typed(note)];
  });
  const cut = weights.length > WEIGHTS_LISTED && ` The latest ${WEIGHTS_LISTED} are listed.`;
  return [
    markup`<div class="opening"><p>${chart.description}.${cut}</p>${chartPicture(chart, unit)}</div>`,
    table('weights', ['Date', 'Weight', 'Change', 'Note'], rows),
  ];
}

function symptomLog({ records, pet, zone }: Subject): Content {
  const symptoms = symptomsOf(records, pet.id);
  if (symptoms.length === 0) return NONE;
  const counts = countSigns(symptoms).map(([type, count]) => `${signLabel(pet, type)} (${count})`);
  const rows = symptoms.map((symptom) => {
    const [length, photos] = [describeSymptomLength(symptom), symptom.photoKeys.length];
    return [
      `${dateOf(symptom.occurredAt, zone)}, ${timeAt(Date.parse(symptom.occurredAt), zone)}`,
      markup`<b>${signLabel(pet, symptom.type)}</b>${length && `, ${length}`}`,
      markup`<span class="${symptom.severity === 3 && 'severe'}">${describeSeverity(symptom)}</span>`,
      [typed(symptom.note), photos > 0 && markup` <span class="quiet">(${plural(photos, 'photo')} in the app)</span>`],
    ];
  });
  return [
    markup`<p class="lead">${counts.join(', ')}. Times are in ${zone}.</p>`,
    table('symptoms', ['When', 'Sign', 'Severity', 'Note'], rows),
  ];
}

const SECTIONS = {
  Allergies: allergies,
  'Microchip ID': identification,
  'Active medications': medications,
  'Weight trend': weightTrend,
  'Symptom log': symptomLog,
};

/** `name` is for the file, and has no extension. */
export function summaryDocument(
  records: Records,
  pet: Pet,
  { preferredUnit, now, isIncomplete }: { preferredUnit: WeightUnit; now: number; isIncomplete: boolean },
): { name: string; html: string } {
  const zone = zoneOf(records, pet.householdId);
  const today = dateAt(now, zone);
  const name = `${asFileName(pet.name) || 'Pet'} health summary ${today}`;
  const facts = petFacts(pet, today).about.filter(([, value]) => value);
  const sections = Object.entries(SECTIONS).map(
    ([title, write]) =>
      markup`<section><h2>${title}</h2>${write({ records, pet, zone, today, preferredUnit })}</section>\n`,
  );
  const { source } = markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${name}</title><style>${STYLES}</style></head>
<body><header><p class="quiet">Health summary, ${formatDate(today, 'D MMMM YYYY')}</p><h1>${typed(pet.name)}</h1>
<p>${facts.map(([, value], index) => [index > 0 && ' · ', typed(value)])}</p>
<p class="disclaimer">${DISCLAIMER}</p>
${isIncomplete && markup`<p class="severe">${INCOMPLETE}: they had not all reached this device.</p>`}</header>
${sections}</body></html>`;
  return { name, html: source };
}
