// Reading a dose's actions. Taken beats Skip and Skip beats Snooze, whatever order they came in.
import type { DoseAction } from '../records/dose';

export const standing = (actions: readonly DoseAction[], kind: DoseAction['kind']): DoseAction[] =>
  actions.filter((action) => action.kind === kind && !action.undone);

/** The first Taken to reach the server owns the dose for as long as it stands. */
export const owningAction = (actions: readonly DoseAction[]): DoseAction | undefined =>
  actions.find((action) => action.kind === 'taken' && !action.undone);

export const secondReports = (actions: readonly DoseAction[]): DoseAction[] => standing(actions, 'taken').slice(1);

export const unsettledReports = (actions: readonly DoseAction[]): DoseAction[] =>
  secondReports(actions).filter((report) => !report.settled);

export const snoozesInOrder = (actions: readonly DoseAction[]): DoseAction[] =>
  standing(actions, 'snooze').sort((a, b) => Date.parse(a.actedAt) - Date.parse(b.actedAt));

export const settlingAction = (actions: readonly DoseAction[]): DoseAction | undefined =>
  owningAction(actions) ?? standing(actions, 'skip')[0];

export const decidingAction = (actions: readonly DoseAction[]): DoseAction | undefined =>
  settlingAction(actions) ?? snoozesInOrder(actions).at(-1);
