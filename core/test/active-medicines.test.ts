import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { activeMedicines } from '../src';
import { createHome } from './home';

test('active medicines leave out what has ended, was deleted or is no medicine', () => {
  const home = createHome();
  const unlinked = (title, fields = {}) => home.addTask({ title, medicationId: null, ...fields });
  home.addTask({ title: 'Heart', dosesPerIntake: 0.5, times: ['08:00', '20:00'], instructions: 'With food' });
  home.run('editTask', unlinked('Paused drops', { type: 'drops' }), { active: false });
  unlinked('Rescue', { repeat: 'as_needed', times: [] });
  home.run('createMedication', randomUUID(), { petId: home.petId, name: 'Wormer', stockDoses: 2 });

  const course = home.run('createMedication', randomUUID(), { petId: home.petId, name: 'Course', stockDoses: 2 });
  home.addTask({ title: 'Finished', medicationId: course, endDate: '2027-01-09' });
  unlinked('Old rescue', { repeat: 'as_needed', times: [], endDate: '2027-01-09' });
  unlinked('Dinner', { type: 'meal' });
  home.run('deleteTask', unlinked('Deleted'));

  expect(activeMedicines(home.records, home.records.pets[home.petId], '2027-01-10')).toEqual([
    {
      name: 'Heart (Tablets)',
      amount: '½ tablet',
      schedule: 'Every day at 08:00 and 20:00',
      instructions: 'With food',
    },
    { name: 'Paused drops', amount: '1 dose', schedule: 'Paused. Every day at 08:00' },
    { name: 'Rescue', amount: '1 dose', schedule: 'As needed, with no alarms' },
    { name: 'Wormer', schedule: 'No schedule' },
  ]);
});
