/** Holds back the ways out that the router doesn't see, and calls `onBack` instead. A phone has none. */
export const guardLeaving =
  (_onBack: () => void): (() => void) =>
  () =>
    undefined;
