/** A phone must be given its screens at once. */
export function startScreens(_dataLoaded: Promise<void>): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run before the engine is built
  require('expo-router/entry');
}
