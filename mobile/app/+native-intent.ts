/** Android hands Google's redirect to the router too. The sign-in screen deals with it, so it opens nothing. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes('oauthredirect') ? null : path;
}
