export function memoryAlarms({ alarms, messages }) {
  return {
    budget: 60,
    inspect: async () => ({ permission: 'passed' }),
    scheduled: async () => [...alarms.values()],
    displayed: async () => [],
    schedule: async (alarm, signature) => void alarms.set(alarm.id, { ...alarm, signature }),
    remove: async (ids) => ids.forEach((id) => alarms.delete(id)),
    clear: async () => alarms.clear(),
    show: async (message) => void messages.push(message),
  };
}
