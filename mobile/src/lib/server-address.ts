/** Set when the app is built. The default suits a simulator on the server's own computer. */
export const serverAddress: string = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080')
  .trim()
  .replace(/\/$/, '');

// Stops the app as it starts, before it can send a token or a record in the clear.
if (!__DEV__ && !/^https:\/\//i.test(serverAddress)) {
  throw new Error(
    `A release build talks HTTPS only. Build it with an https:// EXPO_PUBLIC_API_URL, not ${serverAddress}.`,
  );
}
