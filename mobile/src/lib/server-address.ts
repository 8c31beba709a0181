/** Set when the app is built. The default suits a simulator on the server's own computer. */
export const serverAddress: string = (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080').replace(/\/$/, '');
