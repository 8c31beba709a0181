/** Makes the app open with no network. An installed app already does. */
export function keepAppOffline(): void {}
