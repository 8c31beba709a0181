/** The backend serves the web app. */
export const serverAddress: string = location.origin;
