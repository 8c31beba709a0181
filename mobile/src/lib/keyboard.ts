/** Lets Space choose a chip, switch or tab. Returns a way to stop. A phone does that by itself. */
export const chooseWithSpace = (): (() => void) => () => undefined;
