import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { createAppContext } from '../../../dev/browser/appContext.js';
import { connectDevShop } from '../../../dev/demo/devShop.js';
import { clearProjectData } from '../../../dev/lib/emulatorApi.js';
import { getBasePort, TEST_BASE_PORT } from '../../../dev/lib/environment.js';
import { getUrls } from '../../../dev/project.js';
import { updateDevState } from '../../../dev/server/state.js';
import { syncRoleClaims } from '../../../functions/features/accounts/roles.js';

const basePort = getBasePort(TEST_BASE_PORT);
const urls = getUrls(basePort);

/** Does what `verifyCode` does after a correct code. A signed-in app uses the profile's language. */
async function createSignInToken(shop, account, language) {
  const profilePath = `profiles/${account.id}`;
  if (language) await shop.db.doc(profilePath).update({ language });
  await syncRoleClaims(shop.server.auth, await shop.getDocument(profilePath));
  return shop.server.auth.createCustomToken(account.id);
}

export const test = base.extend({
  /** An empty shop at the real time, with the scheduler off. */
  shop: async ({}, use) => {
    // Only `npm test` sets the variable, after it has backed up any dev data on these emulators.
    if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('Run this test with `npm test`.');
    await clearProjectData(basePort);
    const shop = connectDevShop(urls);
    await updateDevState(shop.db, { isSchedulerEnabled: false, datasetId: randomUUID() });
    await use(shop);
    await shop.db.terminate();
  },

  /** Console errors and uncaught exceptions. Any that remain after the test fail it. */
  pageErrors: async ({}, use) => {
    const errors = [];
    await use(errors);
    expect(errors, 'console errors and uncaught exceptions').toEqual([]);
  },

  /** `openApp(account, path, { language, width, height })` returns a page on a phone of its own. */
  openApp: async ({ browser, shop, pageErrors }, use) => {
    const contexts = [];
    await use(async (account, path = '/', options = {}) => {
      const context = await createAppContext(browser, {
        ...options,
        urls,
        customToken: account && (await createSignInToken(shop, account, options.language)),
        onError: (text) => pageErrors.push(text),
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
