import { z } from 'zod';
import * as field from '../input/fields';

export const ROLES = ['owner', 'member', 'sitter'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: z.string(),
});
export type User = z.output<typeof userSchema>;

export const householdSchema = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  timeZone: z.string(),
  createdAt: z.string(),
});
export type Household = z.output<typeof householdSchema>;

/** Someone who has left keeps a membership, so that their name stays in the history. */
export const membershipSchema = z.object({
  id: z.string(),
  householdId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  joinedAt: z.string(),
  leftAt: z.string().nullable(),
});
export type Membership = z.output<typeof membershipSchema>;

export const membershipId = (householdId: string, userId: string): string => `${householdId}_${userId}`;

const householdFields = { name: field.text(80, 'Give the household a name.'), timeZone: field.timeZone };
export const newHouseholdInput = z.object({ id: field.id, ...householdFields });
export const householdEditInput = field.changesTo(householdFields);

export const inviteInput = z.object({ role: field.oneOf(['member', 'sitter']) });

export const inviteSchema = z.object({
  inviteCode: z.string(),
  inviteExpiresAt: z.string(),
  role: z.enum(ROLES),
});
export type Invite = z.output<typeof inviteSchema>;

/** What the holder of a code is shown before joining. */
export const invitationSchema = z.object({
  householdName: z.string(),
  ownerName: z.string(),
  role: z.enum(ROLES),
  isMember: z.boolean(),
});
export type Invitation = z.output<typeof invitationSchema>;

export const INVITE_CODE_LENGTH = 6;

export const joinInput = z.object({
  inviteCode: z
    .string('Enter the invite code.')
    .transform((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.string().regex(/^[A-Z0-9]{6}$/, 'An invite code has 6 letters and digits.')),
});

export const inviteLink = (serverAddress: string, inviteCode: string): string =>
  `${serverAddress}/join?code=${inviteCode}`;

/** The code in a scanned link, if it is an invite at all. */
export const codeInInviteLink = (link: string): string | undefined =>
  joinInput.safeParse({ inviteCode: /\/join\?code=(\w+)$/.exec(link)?.[1] }).data?.inviteCode;
