// The packaged command with its own sign-in, on the real clock.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DIST, expect, test } from './fixtures';
import { button, goBack, openTab, text } from './screens';

test('the demo signs in a sample person, and then a fresh account', async ({ profiles }, testInfo) => {
  const demo = spawn(process.execPath, [`${DIST}/cli.js`, '--demo'], {
    env: { PORT: '0', DATA_DIR: testInfo.outputPath('data') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const [greeting] = await once(demo.stdout, 'data');
    const page = await (await profiles.open()).newPage();
    await page.goto(/http\S+/.exec(greeting)[0]);

    await button(page, 'Try as Sam (member)').click();
    await openTab(page, 'Pets');
    for (const name of [/^Clover Rabbit/, /^Juniper Dog/, /^Miso Cat/, /^Pip Budgie/])
      await expect(button(page, name)).toBeVisible();
    expect(page.url()).not.toContain('id_token');
    await button(page, /^Pip Budgie/).click();
    for (const [part, entry] of Object.entries({
      Weight: '34 g',
      Health: 'Fluffed up',
      Appointments: 'Avian check-up',
    })) {
      await openTab(page, part);
      await expect(text(page, entry).first()).toBeVisible();
    }
    await goBack(page);

    await openTab(page, 'Settings');
    await button(page, /Demo account/).click();
    await button(page, 'Sign out').click();
    await button(page, 'Start with a fresh account').click();
    await expect(text(page, /^Welcome, Guest/)).toBeVisible();
    await expect(button(page, 'Create household')).toBeVisible();
  } finally {
    demo.kill();
  }
});
