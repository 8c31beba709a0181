// The small native modules that the app loads.
import { createHash, randomFillSync, randomUUID } from 'node:crypto';

export const APPLICATION_ID = 'app.petcarereminder';

export function installDeviceModules({ settings, browserSheet, backgroundTasks }) {
  jest.doMock('expo-application', () => ({ applicationId: APPLICATION_ID }));
  // The zone changes here alone. The process's own, which `Date` uses, stays as it was, as in Hermes.
  jest.doMock('expo-localization', () => ({ getCalendars: () => [{ timeZone: settings.timeZone }] }));
  jest.doMock('expo-web-browser', () => ({ openAuthSessionAsync: browserSheet }));
  jest.doMock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64', HEX: 'hex' },
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
  }));

  const defined = new Map();
  jest.doMock('expo-task-manager', () => ({ defineTask: (name, task) => defined.set(name, task) }));
  jest.doMock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name) => backgroundTasks.set(name, defined.get(name)),
  }));
}
