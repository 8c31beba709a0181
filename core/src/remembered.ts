/** Records are never changed in place, so what is worked out from one holds for as long as it lives. */
export function remembered<Source extends object, Result>(
  workOut: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();
  return (source) => {
    if (!results.has(source)) results.set(source, workOut(source));
    return results.get(source)!;
  };
}
