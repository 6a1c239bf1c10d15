// `npm run screenshot -- [options] <route>…`: captures screens of the running dev shop.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseContact } from '@fyeka/domain/contact';
import { chromium } from '@playwright/test';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAppContext } from './browser/appContext.js';
import { getLaunchOptions } from './browser/chromium.js';
import { waitForStableScreen } from './browser/stableScreen.js';
import { DEMO_ACCOUNTS } from './demo/accounts.js';
import { addCleanup, runCommand } from './lib/command.js';
import { CommandError, getBasePort, getEmulatorVariables } from './lib/environment.js';
import { isPortInUse } from './lib/processes.js';
import { waitForServerReload } from './lib/serverReload.js';
import { DEFAULT_BASE_PORT, getPorts } from './ports.js';
import { getUrls, PROJECT_ID } from './project.js';

const OPTIONS = {
  as: { type: 'string' },
  language: { type: 'string', default: 'en' },
  width: { type: 'string', default: '390' },
  height: { type: 'string' },
  tap: { type: 'string', multiple: true, default: [] },
  output: { type: 'string', default: '.dev-data/screenshots' },
};

// The first navigation waits for Metro to build the bundle.
const NAVIGATION_TIMEOUT_MS = 180_000;

function parsePixels(name, value) {
  if (value !== undefined && !/^[1-9]\d*$/.test(value)) {
    throw new CommandError(`--${name} must be a number of pixels, not "${value}".`);
  }
  return value && Number(value);
}

/** Returns a custom token for `account`, whose profile has `language` until the command exits. */
async function prepareAccount(account, language) {
  const contact = parseContact(DEMO_ACCOUNTS[account]?.contact ?? account);
  if (contact.reason) {
    const keys = Object.keys(DEMO_ACCOUNTS).join(', ');
    throw new CommandError(`--as must be a phone number, an e-mail address or one of: ${keys}.`);
  }
  const app = initializeApp({ projectId: PROJECT_ID });
  const profiles = getFirestore(app).collection('profiles');
  const [profile] = (await profiles.where(contact.kind, '==', contact.value).get()).docs;
  if (!profile) throw new CommandError(`The dev shop has no account for ${contact.value}.`);

  await profile.ref.update({ language });
  addCleanup(() => profile.ref.update({ language: profile.get('language') }));
  return getAuth(app).createCustomToken(profile.id);
}

async function captureRoute(page, route, { tap: labels, language, width, output }) {
  await page.goto(route, { timeout: NAVIGATION_TIMEOUT_MS });
  let isStable = await waitForStableScreen(page);
  for (const label of labels) {
    const matches = page
      .getByLabel(label, { exact: true })
      .or(page.getByText(label, { exact: true }));
    await matches.filter({ visible: true }).last().click();
    isStable = await waitForStableScreen(page);
  }
  const name = [route, ...labels].join('-').match(/\w+/g)?.join('-') ?? 'home';
  const filePath = path.join(output, `${name}-${language}-${width}.png`);
  await page.screenshot({ path: filePath });
  console.log(isStable ? filePath : `${filePath} (still loading)`);
}

runCommand(async () => {
  const { values: options, positionals: routes } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  if (routes.length === 0) throw new CommandError('Name at least one route, such as /cart.');
  if (!['en', 'sw'].includes(options.language))
    throw new CommandError('--language must be en or sw.');
  const basePort = getBasePort(DEFAULT_BASE_PORT);
  const urls = getUrls(basePort);
  if (!(await isPortInUse(getPorts(basePort).app))) {
    throw new CommandError(`Nothing answers at ${urls.app}: start \`npm run dev\` first.`);
  }
  await waitForServerReload(basePort);
  Object.assign(process.env, getEmulatorVariables(basePort));

  const errors = new Set();
  const browser = await chromium.launch(getLaunchOptions());
  addCleanup(() => browser.close());
  const context = await createAppContext(browser, {
    urls,
    language: options.language,
    width: parsePixels('width', options.width),
    height: parsePixels('height', options.height),
    customToken: options.as && (await prepareAccount(options.as, options.language)),
    onError: (text) => {
      if (!errors.has(text)) console.error(`Console error: ${text}`);
      errors.add(text);
    },
  });
  const page = await context.newPage();
  for (const route of routes) await captureRoute(page, route, options);
  return errors.size > 0 ? 1 : 0;
});
