// The built web app on the real server. Only Google and the clock are stand-ins.
import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../server/test/harness';
import { button } from './screens';

export { expect };
export { invite, setUpHousehold } from '../server/test/harness';

export const DIST = fileURLToPath(new URL('../dist', import.meta.url));

/** A Wednesday. Each test starts on it at 07:00. */
export const TODAY = '2030-03-06';

/** The app reads its clock this often. */
const CLOCK_INTERVAL = 10_000;

/** The mock Google has no id_token flow, so its sign-in page is answered here, with a token that it signs. */
function answerAsPerson(page, server, { name, subject = name }) {
  return page.route(`${server.google.issuer.url}/authorize?*`, async (route) => {
    const asked = new URL(route.request().url()).searchParams;
    const idToken = await server.idToken(name, { sub: subject, nonce: asked.get('nonce') });
    const answer = new URLSearchParams({ id_token: idToken, state: asked.get('state') });
    await route.fulfill({ status: 302, headers: { location: `${asked.get('redirect_uri')}#${answer}` } });
  });
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = await startTestServer({ webRoot: `${DIST}/web` });
    server.setClock(`${TODAY}T07:00Z`);
    await use(server);
    await server.stop();
  },

  /**
   * Opens separate browser profiles. An uncaught error in any of their pages fails the test.
   * It needs the server so that it closes first: a server waits for a browser's spare connections.
   */
  profiles: async ({ browser, server: _server }, use) => {
    const all = [];
    const errors = [];
    await use({
      all,
      async open(options = {}) {
        const context = await browser.newContext(options);
        context.on('weberror', (failure) => errors.push(failure.error().stack));
        all.push(context);
        return context;
      },
    });
    await Promise.all(all.map((context) => context.close()));
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  /** Moves the server's clock and every browser's to a UTC time, where they stay. */
  setTime: async ({ server, profiles }, use) => {
    await use(async (time, date = TODAY) => {
      server.setClock(`${date}T${time}Z`);
      for (const { clock } of profiles.all) {
        await clock.setFixedTime(server.now());
        await clock.fastForward(CLOCK_INTERVAL);
      }
    });
  },

  /** Signs a person in, in a browser profile of their own, and gives their page. */
  signIn: async ({ server, profiles }, use) => {
    await use(async (person, options = {}) => {
      const context = await profiles.open(options);
      await context.clock.setFixedTime(server.now());
      const page = await context.newPage();
      await answerAsPerson(page, server, person);
      await page.goto(server.url);
      await button(page, 'Continue with Google').click();
      await expect(page.getByText(/^(Today|Welcome, .+)$/).first()).toBeVisible();
      return page;
    });
  },
});
