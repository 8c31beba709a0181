/** Does something, and resolves once the server has woken each of these people's held requests. */
export async function untilWoken({ services }, people, act) {
  const stops = [];
  const woken = people.map(({ id }) => new Promise((wake) => stops.push(services.wakeups.subscribe(id, wake))));
  await Promise.all([act(), ...woken]);
  for (const stop of stops) stop();
}
