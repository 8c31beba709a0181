// Starting points that the server's own harness doesn't offer.

/** Ann's household with Biscuit, and no tasks. */
export async function setUpPet(server) {
  const ann = await server.signIn('Ann');
  const household = await ann.post('/households', { name: 'Home', timeZone: 'UTC' });
  const pet = await ann.post('/pets', { householdId: household.id, name: 'Biscuit', species: 'dog' });
  const saved = async () => await ann.get('/sync');
  return { ann, household, pet, saved };
}

/** Acts on a task's first dose of a day, through the API. `action` is taken, skip or snooze. */
export async function actOnDose(home, person, date, action, body = {}) {
  const [dose] = await home.dosesOn(date);
  await person.post(`/dose-events/${dose.id}/${action}`, body);
}
