// Who may do what in a household.
import { membershipId, type Role } from './records/household';
import type { Records } from './records/records';
import { Refusal, notFound } from './refusal';

const PERMISSIONS = {
  care: { roles: ['owner', 'member', 'sitter'], otherwise: '' },
  record: { roles: ['owner', 'member'], otherwise: 'A sitter can confirm doses and log symptoms, but not this.' },
  restock: { roles: ['owner', 'member'], otherwise: "A sitter can't change stock." },
  manage: { roles: ['owner'], otherwise: "Only the household's owner can do this." },
} satisfies Record<string, { roles: Role[]; otherwise: string }>;
export type Permission = keyof typeof PERMISSIONS;

export function may(records: Records, householdId: string, userId: string, permission: Permission): boolean {
  const membership = records.memberships[membershipId(householdId, userId)];
  const roles: Role[] = PERMISSIONS[permission].roles;
  return !!membership && !membership.leftAt && roles.includes(membership.role);
}

export function authorise(records: Records, householdId: string, userId: string, permission: Permission): void {
  if (!may(records, householdId, userId, 'care')) throw notFound('record');
  if (!may(records, householdId, userId, permission)) {
    throw new Refusal(403, 'forbidden', PERMISSIONS[permission].otherwise);
  }
}

/** The owner may correct anything, and others their own. */
export const mayCorrect = (
  records: Records,
  householdId: string,
  userId: string,
  authorId: string,
  permission: Permission,
): boolean => may(records, householdId, userId, userId === authorId ? permission : 'manage');

export const mayUndo = (records: Records, householdId: string, userId: string, authorId: string): boolean =>
  mayCorrect(records, householdId, userId, authorId, 'care');
