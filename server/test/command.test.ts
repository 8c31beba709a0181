import { expect, test } from 'vitest';
import { SETTING_NAMES } from '../src/settings';
import { newDeployment, runCommand } from './deployment';
import { DATABASES } from './harness';

test('--help names every command and setting', async () => {
  const { code, stdout } = await runCommand(['--help']);
  expect(code).toBe(0);
  for (const word of ['backup', 'restore', 'grant', '--demo', ...SETTING_NAMES]) expect(stdout).toContain(word);
});

test.each([
  [['--dmeo'], "Unknown option '--dmeo'"],
  [['bakcup'], 'There is no command "bakcup"'],
  [['backup'], 'backup takes one folder'],
  [['backup', 'here', '--replace'], '--replace is only for restore'],
])('%j is refused with its cause', async (args, cause) => {
  expect(await runCommand(args)).toEqual({ code: 2, stdout: '', stderr: expect.stringContaining(cause) });
});

test.each(DATABASES)(
  'grant opens an expired household while the server runs on %s',
  async (database) => {
    const deployment = await newDeployment(database, { TRIAL_DAYS: '0' });
    await deployment.start();
    const ann = await deployment.signIn('Ann');
    const household = await ann.post('/households', { name: 'Home', timeZone: 'UTC' });
    const addPet = async () => (await ann.request('POST', '/pets', { householdId: household.id, name: 'Rex' })).status;
    const { cursor } = await ann.get('/sync');
    expect(await addPet()).toBe(402);

    expect(await deployment.run(['grant', 'nobody@example.com'])).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No account'),
    });
    const granted = await deployment.run(['grant', 'ann@example.com', '30'], { GOOGLE_CLIENT_IDS: '' });
    expect(granted).toEqual({ code: 0, stdout: expect.stringContaining('is subscribed until'), stderr: '' });
    expect((await ann.get(`/sync?since=${cursor}`)).entitlements[0].status).toBe('active');
    expect(await addPet()).toBe(200);
  },
  60_000,
);
