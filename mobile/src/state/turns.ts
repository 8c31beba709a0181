// Ways for asynchronous work to take turns.

export function oneAtATime(): <Result>(job: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Every call is followed by a run that starts after it. Calls that are waiting together share one. */
export function coalesced<Result>(job: () => Promise<Result>): () => Promise<Result> {
  const inTurn = oneAtATime();
  let waiting: Promise<Result> | undefined;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return job();
    }));
}
