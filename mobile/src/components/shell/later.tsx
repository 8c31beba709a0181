import * as screens from './later-screens';

type Screens = typeof screens;

/** A screen that the web fetches later. A phone has them all. */
export const later = <Name extends keyof Screens>(name: Name): Screens[Name] => screens[name];

export function useLaterScreensReady(): void {}
