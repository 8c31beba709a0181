/** Moves the end of a person's trial, by default into the past. Nobody is woken, as when it runs out by itself. */
export const endTrial = ({ services, now }, person, at = now() - 1) =>
  services.db
    .updateTable('users')
    .set({ trialEndsAt: new Date(at).toISOString() })
    .where('id', '=', person.id)
    .execute();
