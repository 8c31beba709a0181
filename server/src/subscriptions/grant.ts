// The operator's way to give someone a subscription.
import { field } from '@pet-care/core';
import { ERASED_ISSUER } from '../accounts/deletion';
import type { Services } from '../services';
import { SetupError } from '../settings';
import { SUBSCRIPTION_DAYS, subscribe } from './subscribe';

const MOST_DAYS = 36_500;
const USERS_PER_READ = 1000;

/** Addresses are stored encrypted, so they are compared here and not in a query. */
async function accountsWithEmail({ db, cipher }: Omit<Services, 'settings'>, email: string): Promise<string[]> {
  const found: string[] = [];
  for (let after = ''; ;) {
    const users = await db
      .selectFrom('users')
      .select(['id', 'email'])
      .where('id', '>', after)
      .orderBy('id')
      .limit(USERS_PER_READ)
      .execute();
    if (users.length === 0) return found;
    found.push(...users.filter((user) => cipher.open(user.email).toLowerCase() === email).map(({ id }) => id));
    after = users.at(-1)!.id;
  }
}

async function findAccount(services: Omit<Services, 'settings'>, name: string): Promise<string> {
  const byId = services.db.selectFrom('users').select('id').where('id', '=', name).where('issuer', '!=', ERASED_ISSUER);
  const [id, ...others] = name.includes('@')
    ? await accountsWithEmail(services, name)
    : (await byId.execute()).map((user) => user.id);
  if (!id) throw new SetupError(`No account has the e-mail address or id "${name}". They must sign in once first.`);
  if (others.length > 0) {
    throw new SetupError(`Several accounts have that address. Use one of their ids: ${[id, ...others].join(', ')}`);
  }
  return id;
}

/** `args` are an e-mail address or account id, and optionally the days from now. Resolves to the line to print. */
export async function grantSubscription(services: Omit<Services, 'settings'>, args: string[]): Promise<string> {
  const [account, length = String(SUBSCRIPTION_DAYS), ...rest] = args;
  if (!account || rest.length > 0) throw new SetupError('Usage: pet-care-reminder grant <e-mail or account id> [days]');
  const { data: days } = field.wholeNumber(0, MOST_DAYS).safeParse(length);
  if (days === undefined) throw new SetupError(`The days must be a whole number from 0 to ${MOST_DAYS}.`);

  const name = account.trim().toLowerCase();
  const { expiresAt } = await subscribe(services, await findAccount(services, name), days);
  return days === 0
    ? `The subscription of ${name} has ended.`
    : `${name} is subscribed until ${expiresAt!.slice(0, 10)}.`;
}
