import { readdirSync } from 'node:fs';
import path from 'node:path';
import axe from 'axe-core';
import { ROOT_DIRECTORY } from '../../dev/lib/environment.js';
import { findScreenProblems, navigateInApp, saveScreenshot } from './routes/inspectScreen.js';
import { populateShop } from './routes/populateShop.js';
import { getVisitPath, VISITS } from './routes/visits.js';
import { expect, test } from './support/fixtures.js';

const TIMEOUT_MS = 600_000;
// The pages of all roles start at once, and the emulator answers one call at a time.
const LOAD_TIMEOUT_MS = 60_000;
const SCREENSHOT_DIRECTORY = process.env.FYEKA_SCREENSHOT_DIRECTORY;

const DEVICES = [
  { language: 'sw', width: 320, roles: Object.keys(VISITS) },
  { language: 'en', width: 390, roles: Object.keys(VISITS) },
  { language: 'en', width: 1280, roles: ['seller', 'operator'] },
];

function listAppRoutes() {
  return readdirSync(path.join(ROOT_DIRECTORY, 'mobile/app'), { recursive: true })
    .map((filePath) => `/${filePath.replaceAll(path.sep, '/')}`)
    .filter((filePath) => /\.jsx?$/.test(filePath) && !/_layout|\+native-intent/.test(filePath))
    .map((filePath) => filePath.replace(/\/\(\w+\)|(\/index)?\.jsx?$/g, '') || '/');
}

async function visitScreens(openApp, fixture, role, { language, width }) {
  const visits = VISITS[role];
  const page = await openApp(fixture[role], getVisitPath(visits[0], fixture), { language, width });
  await page.evaluate(axe.source);

  for (const [index, visit] of visits.entries()) {
    if (visit.open) await visit.open(page);
    else if (index > 0) await navigateInApp(page, getVisitPath(visit, fixture));

    const label = `${language} ${width} ${role} ${String(index).padStart(2, '0')} ${visit.route}`;
    if (visit.text) {
      const content = page.getByText(visit.text).filter({ visible: true });
      await expect.soft(content.first(), label).toBeVisible({ timeout: LOAD_TIMEOUT_MS });
    }
    expect.soft(await findScreenProblems(page, language), label).toEqual([]);
    if (SCREENSHOT_DIRECTORY) {
      const fileName = `${label.match(/\w+/g).join('-')}.png`;
      await saveScreenshot(page, path.join(SCREENSHOT_DIRECTORY, fileName));
    }
  }
  await page.close();
}

test('every route file has a visit', () => {
  const visitedRoutes = Object.values(VISITS).flatMap((visits) => visits.map(({ route }) => route));
  expect(new Set(visitedRoutes)).toEqual(new Set(listAppRoutes()));
});

test('every route fits its device, is translated and is accessible', async ({ shop, openApp }) => {
  test.setTimeout(TIMEOUT_MS);
  const fixture = await populateShop(shop);
  // The devices are sequential because an account has one language at a time.
  for (const { roles, ...device } of DEVICES) {
    await Promise.all(roles.map((role) => visitScreens(openApp, fixture, role, device)));
  }
});
