// Every route of the API. Writes that a device can queue come from the core's table; the rest are listed here.
import { COMMANDS, dateRangeInput, inviteInput, joinInput } from '@pet-care/core';
import type { z } from 'zod';
import { signInInput } from '../accounts/routes';
import { uploadQuery } from '../media/routes';
import { syncQuery } from '../sync/routes';
import type { ReplyName } from './replies';

export interface Operation {
  method: string;
  path: string;
  /** `file` is a stored file's bytes. */
  reply: ReplyName | 'file';
  body?: z.ZodType | 'file';
  query?: z.ZodType;
  isPublic?: boolean;
  /** Takes an Idempotency-Key. */
  isRepeatable?: boolean;
  /** Fields that the body's schema requires, and that the server makes if they are left out. */
  madeByServer?: string[];
}

const RECORDS: Record<string, ReplyName> = {
  pets: 'Pet',
  medications: 'Medication',
  tasks: 'Task',
  weights: 'Weight',
  symptoms: 'Symptom',
  documents: 'Document',
  appointments: 'Appointment',
};
const SUBJECTS: Record<string, ReplyName> = { ...RECORDS, households: 'Household', 'dose-events': 'DoseEvent' };
/** Their history needs them, so a deletion only marks them. */
const KEPT_WHEN_DELETED = ['medications', 'tasks'];

export const subjectOf = (path: string): string => path.split('/')[1]!;

function route(line: string, reply: Operation['reply'], rest: Partial<Operation> = {}): Operation {
  const [method, path] = line.split(' ') as [string, string];
  return { method, path, reply, ...rest };
}

const commands = Object.entries(COMMANDS).map(([name, { method, path, input }]): [string, Operation] => {
  const isGone = method === 'DELETE' && !KEPT_WHEN_DELETED.includes(subjectOf(path));
  const reply = isGone ? 'Deleted' : SUBJECTS[subjectOf(path)]!;
  const body = method === 'DELETE' ? undefined : input;
  const madeByServer = name === 'settleReport' ? [] : ['id', 'actionId'];
  return [name, { method, path, reply, body, madeByServer, isRepeatable: true }];
});

const reads = Object.entries(RECORDS).map(([subject, name]): [string, Operation] => [
  `get${name}`,
  route(`GET /${subject}/:id`, name),
]);

export const OPERATIONS: Record<string, Operation> = {
  checkHealth: route('GET /health', 'Health', { isPublic: true }),
  getSignInConfig: route('GET /auth/config', 'SignInConfig', { isPublic: true }),
  signIn: route('POST /auth/google', 'Session', { isPublic: true, body: signInInput }),
  signOut: route('DELETE /auth/session', 'Empty'),
  signOutEverywhere: route('DELETE /auth/sessions', 'Empty'),
  deleteAccount: route('DELETE /account', 'Empty'),
  getSubscription: route('GET /account/subscription', 'Entitlement'),
  purchaseSubscription: route('POST /account/subscription/purchase', 'Entitlement'),
  sync: route('GET /sync', 'SyncPage', { query: syncQuery }),
  getInvite: route('GET /households/:id/invite', 'CurrentInvite'),
  createInvite: route('POST /households/:id/invite', 'Invite', { body: inviteInput, isRepeatable: true }),
  previewInvite: route('POST /households/join/preview', 'Invitation', { body: joinInput }),
  joinHousehold: route('POST /households/join', 'Household', { body: joinInput, isRepeatable: true }),
  removeMember: route('DELETE /households/:id/members/:userId', 'EndedMembership', { isRepeatable: true }),
  ...Object.fromEntries([...commands, ...reads]),
  listDoseEvents: route('GET /tasks/:id/dose-events', 'DoseEvents', { query: dateRangeInput }),
  uploadFile: route('POST /media', 'StoredFile', { query: uploadQuery, body: 'file', isRepeatable: true }),
  downloadFile: route('GET /media/:key', 'file'),
};
