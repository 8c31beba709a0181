import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import * as core from '../src';
import { createHome } from './home';

const { CATALOGUE, KINDS } = core;
const TODAY = '2027-01-31';
const animal = (kind) => ({ species: CATALOGUE[kind].species, kind });
const types = (signs) => signs.map(({ type }) => type);
const repeated = (list) => list.filter((item, index) => list.indexOf(item) !== index);

/** Care that only a label or a vet can put an amount or an interval on. */
const PRESCRIBED =
  /medic|treatment|worm|flea|tick|insulin|drops|vitamin|calcium|supplement|vaccin|assisted|syringe|vet's/i;
const ADVICE =
  /\b(should|must|fast(ed|ing)? (before|from)|no food|nil by|withhold|missed|emergency|urgent|healthy|overweight|underweight|mg|ml|iu)\b/i;
const DIAGNOSIS = /itis|osis|stasis|infection|disease|diabet|epilep|cancer|tumour|flystrike|colic|egg.?bind|syndrome/i;

describe.each(KINDS)('%s', (id) => {
  const kind = CATALOGUE[id];
  const routines = core.routinesFor(animal(id));
  const { own, events, more } = core.signsFor(animal(id));

  test('starts with no tasks, and each template with a rhythm makes one that comes due', () => {
    const home = createHome({ now: `${TODAY}T00:00Z` });
    const petId = home.run('createPet', randomUUID(), { householdId: home.householdId, name: 'Pip', kind: id });
    expect(core.kindOf(home.records.pets[petId])).toBe(kind);
    expect(home.records.tasks).toEqual({});

    const offered = routines.filter(core.hasRhythm);
    expect(offered.filter(({ rhythm }) => rhythm.repeat === 'daily').length).toBeGreaterThan(1);
    for (const routine of offered) {
      const taskId = home.run('createTask', randomUUID(), { ...core.taskOfRoutine(routine, TODAY), petId });
      expect(core.isMedicine(home.records.tasks[taskId]), routine.title).toBe(false);
      expect(home.doses(taskId, TODAY, core.addDays(TODAY, 6)), routine.title).not.toEqual([]);
    }
  });

  test('gives no amount or interval for a medicine, a supplement, a vaccine or an assisted feed', () => {
    const prescribed = routines.filter(
      ({ title, type }) => PRESCRIBED.test(title) || core.isMedicine({ type, medicationId: null }),
    );
    expect(prescribed).not.toEqual([]);
    for (const routine of prescribed)
      expect(routine).toEqual({ title: expect.not.stringMatching(/\b\d|ly\b/), type: routine.type, rhythm: null });
    for (const visit of kind.appointments) {
      expect(visit).toEqual({ title: expect.not.stringMatching(/\b\d|ly\b|annual/i), type: visit.type });
      expect(core.newAppointmentInput.pick({ type: true, title: true }).parse(visit)).toEqual(visit);
    }
  });

  test('has no words of advice or diagnosis, and nothing twice', () => {
    const labels = [...own, ...events, ...more].map(({ label }) => label);
    const [tasks, visits] = [routines, kind.appointments].map((list) => list.map(({ title }) => title));
    expect([...tasks, ...visits, ...labels].filter((words) => ADVICE.test(words))).toEqual([]);
    expect(labels.filter((label) => DIAGNOSIS.test(label))).toEqual([]);
    expect([tasks, visits, labels, kind.breeds].flatMap(repeated)).toEqual([]);
  });

  test('can reach every sign once, and its normal events have no severity', () => {
    expect(types([...own, ...events, ...more]).sort()).toEqual([...core.SIGN_TYPES].sort());
    expect(own.filter(({ isEvent }) => isEvent)).toEqual([]);
    expect(events.filter(({ isEvent }) => !isEvent)).toEqual([]);
    expect(types([...own, ...more.slice(0, 7)])).toEqual(expect.arrayContaining([...core.COMMON_SIGNS]));
  });

  test('is found by its name and by each of its breeds', () => {
    for (const words of [kind.label, ...kind.breeds]) expect(core.searchKinds(words), words).toContain(id);
  });
});

test("a kind's own signs come first, in its own words", () => {
  const rabbit = core.signsFor(animal('rabbit'));
  expect(types(rabbit.own).slice(0, 3)).toEqual(['appetite_loss', 'no_droppings', 'lethargy']);
  expect(types(rabbit.more).slice(0, 2)).toEqual(['vomiting', 'coughing']);
  expect(core.signLabel(animal('budgie'), 'diarrhea')).toBe('Watery droppings');
  expect(core.signLabel(animal('dog'), 'diarrhea')).toBe('Diarrhea');
  expect(core.signLabel(animal('dog'), 'from_a_newer_app')).toBe('From a newer app');
  expect(core.findSign('constructor')).toBeUndefined();
});

describe('species and kind', () => {
  function save(fields, ...edits) {
    const home = createHome();
    const id = home.run('createPet', randomUUID(), { householdId: home.householdId, name: 'Pip', ...fields });
    for (const edit of edits) home.run('editPet', id, edit);
    const { species, kind } = home.records.pets[id];
    return [species, kind];
  }

  test.each([
    [[{ kind: 'budgie' }], ['bird', 'budgie']],
    [[{ kind: ' Guinea Pig ' }], ['other', 'guinea_pig']],
    [[{ kind: 'rabbit' }], ['rabbit', 'rabbit']],
    [[{ species: 'other', kind: 'hen' }], ['bird', 'hen']],
    [[{ species: 'bird', kind: 'other' }], ['bird', 'other']],
    [
      [{ species: 'dog' }, { kind: 'ferret' }],
      ['other', 'ferret'],
    ],
    [
      [{ kind: 'budgie' }, { species: 'cat' }],
      ['cat', null],
    ],
    [
      [{ kind: 'budgie' }, { species: 'other' }],
      ['other', null],
    ],
    [
      [{ kind: 'budgie' }, { species: 'bird' }, { name: 'Sky' }],
      ['bird', 'budgie'],
    ],
    [
      [{ kind: 'budgie' }, { kind: null }],
      ['bird', null],
    ],
  ])('%j is stored as %j', (writes, stored) => expect(save(...writes)).toEqual(stored));

  test('a contradiction or an unknown kind is refused, naming the field', () => {
    expect(() => save({ species: 'dog', kind: 'budgie' })).toThrow(
      'kind: The kind budgie belongs to the species bird, not dog.',
    );
    expect(() => save({ kind: 'dragon' })).toThrow(/^kind: Choose one of: dog, cat/);
  });

  test('a stored kind that is unknown or contradicts the species gives way to the species', () => {
    for (const kind of ['budgie', 'axolotl', 'toString'])
      expect(core.kindOf({ species: 'dog', kind })).toBe(CATALOGUE.dog);
  });
});

test.each([
  ['2027-01-28', 'Under a week'],
  ['2026-11-29', '9 weeks'],
  ['2026-09-30', '4 months'],
  ['2025-02-01', '23 months'],
  ['2025-01-31', '2 years'],
  ['2027-02-01', undefined],
])('born on %s is %s', (birthDate, age) => {
  expect(core.describeAge({ birthDate, birthDateIsApproximate: false }, TODAY)).toBe(age);
});

test.each(['2027-03-31', '2028-02-29', TODAY])('a rough age entered on %s reads back the same', (today) => {
  for (const [count, unit] of [
    [9, 'week'],
    [4, 'month'],
    [13, 'month'],
    [3, 'year'],
  ]) {
    const birthDate = core.birthDateAtAge({ count, unit }, today);
    expect(core.describeAge({ birthDate, birthDateIsApproximate: true }, today)).toBe(`About ${count} ${unit}s`);
  }
});

test('only a chip number of no known format gets a hint', () => {
  for (const chip of ['', '985 112 003 456 789', '012*345*678', '4a1b2c3d4e'])
    expect(core.microchipHint(chip)).toBeUndefined();
  expect(core.microchipHint('98511200345678')).toMatch(/^This has 14 digits\./);
  expect(core.microchipHint('98511200345678O')).toMatch(/^This isn't all digits\./);
});

test('grams are used for small kinds and small young, but not for giants', () => {
  const inGrams = (kind, grams) => core.weighsInGrams(animal(kind), grams);
  expect([inGrams('budgie'), inGrams('cat', 400), inGrams('rabbit', 1800)]).toEqual([true, true, true]);
  expect([inGrams('dog'), inGrams('cat', 4200), inGrams('snake', 12_000)]).toEqual([false, false, false]);
});

test('a search takes plurals and either spelling', () => {
  const found = ['budgies', 'guinea pigs', 'finches', 'canaries', 'chickens'].map(
    (typed) => core.searchKinds(typed)[0],
  );
  expect(found).toEqual(['budgie', 'guinea_pig', 'finch', 'canary', 'hen']);
  expect(core.searchKinds('african gray')).toEqual(['parrot']);
  expect([core.matchesTyped('Diarrhea', 'diarrhoe'), core.matchesTyped('Moult', 'molt')]).toEqual([true, true]);
});

test('a search ignores case, accents, spacing and word order', () => {
  expect(core.searchKinds('  PARAKEET ')).toEqual(['budgie']);
  expect(core.searchKinds('chinchilla')).toEqual(['chinchilla', 'rabbit']);
  expect(core.searchKinds('axolotl')).toEqual([]);
  expect(core.suggestBreeds('dog', 'frisé bich')).toEqual(['Bichon Frise']);
  expect(core.suggestBreeds('tortoise', 'hermann’s')).toEqual(["Hermann's"]);
});

test.each([
  ['other', 'Done', 'Already done by Ann at 08:00'],
  ['meal', 'Taken', 'Already given by Ann at 08:00'],
  ['walk', 'Taken', 'Already given by Ann at 08:00'],
])('a task of type %s says %s', (type, button, refusal) => {
  const home = createHome();
  const taskId = home.addTask({ type, medicationId: null });
  home.goTo('08:00');
  const [dose] = home.doses(taskId, '2027-01-04');
  home.act('takeDose', dose);
  expect(core.wordsFor(home.records.tasks[taskId]).button).toBe(button);
  expect(() => home.act('takeDose', dose)).toThrow(refusal);
});

test("at each time Today lists medicines first, and then each pet's care together", () => {
  const home = createHome();
  const petId = home.run('createPet', randomUUID(), { householdId: home.householdId, name: 'Miso' });
  const chore = { type: 'other', medicationId: null };
  home.addTask({ ...chore, title: 'Brush', petId });
  home.addTask({ ...chore, title: 'Water' });
  home.addTask({ title: 'Insulin', medicationId: null, petId });
  home.addTask({ ...chore, title: 'Lights', times: ['07:00'] });
  expect(home.today().scheduled.map(({ dose }) => dose.title)).toEqual(['Lights', 'Insulin', 'Water', 'Brush']);
});
