import type { ReactNode } from 'react';

/** On a phone this is the app already. */
export function OpenInApp(_props: { code: string }): ReactNode {
  return null;
}
