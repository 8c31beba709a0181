export function memoryAlarms({ alarms, messages, onScreen }) {
  return {
    budget: 60,
    inspect: async () => ({ permission: 'passed' }),
    scheduled: async () => [...alarms.values()],
    displayed: async () => [],
    schedule: async (alarm, signature) => void alarms.set(alarm.id, { ...alarm, signature }),
    remove: async (ids) => ids.forEach((id) => alarms.delete(id)),
    async clear() {
      alarms.clear();
      onScreen.clear();
    },
    async show(message) {
      messages.push(message);
      onScreen.add(message);
    },
  };
}
