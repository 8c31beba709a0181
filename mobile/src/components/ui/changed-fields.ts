/** Edits send only what the person changed, so that they don't undo somebody else's edit. */
export function changedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> | undefined {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields]),
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Fields>) : undefined;
}
