import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { waitForStableScreen } from '../../../dev/browser/stableScreen.js';
import { ROOT_DIRECTORY } from '../../../dev/lib/environment.js';
import {
  findAccessibilityViolations,
  findHorizontalOverflow,
  findSplitWords,
  findUntranslatedText,
} from './pageChecks.js';

const LOCALES_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/locales');
const POLL_INTERVAL_MS = 50;
const MAX_SCREENSHOT_HEIGHT = 1600;

function readMessages(language, fileName) {
  return JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, language, fileName), 'utf8'));
}

const NAMESPACES = readdirSync(path.join(LOCALES_DIRECTORY, 'en'), { recursive: true })
  .filter((fileName) => fileName.endsWith('.json'))
  .flatMap((fileName) => Object.keys(readMessages('en', fileName)));

async function findFailureStates(page, language) {
  const { error, notFound, offline } = readMessages(language, 'ui.json').ui;
  const headings = await page.getByRole('heading').allInnerTexts();
  return [error, notFound, offline]
    .filter(({ title }) => headings.includes(title))
    .map(({ title }) => `failure state: ${title}`);
}

/** Navigates as the browser's history buttons do, which spares a reload of the bundle. */
export function navigateInApp(page, url) {
  return page.evaluate((nextUrl) => {
    window.history.pushState(null, '', nextUrl);
    window.dispatchEvent(new window.PopStateEvent('popstate'));
  }, url);
}

/** Waits for the current screen to load, and returns a description of each of its problems. */
export async function findScreenProblems(page, language) {
  if (!(await waitForStableScreen(page, POLL_INTERVAL_MS))) return ['still loading'];
  const problems = await Promise.all([
    findFailureStates(page, language),
    page.evaluate(findHorizontalOverflow),
    page.evaluate(findSplitWords),
    page.evaluate(findUntranslatedText, NAMESPACES),
    page.evaluate(findAccessibilityViolations),
  ]);
  return [...new Set(problems.flat())];
}

/** Screens scroll inside the page, so the viewport is extended by the height that is out of view. */
export async function saveScreenshot(page, filePath) {
  const viewport = page.viewportSize();
  const hiddenHeight = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (element) => window.getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
  const height = Math.min(viewport.height + hiddenHeight, MAX_SCREENSHOT_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await waitForStableScreen(page, POLL_INTERVAL_MS);
  await page.screenshot({ path: filePath });
  await page.setViewportSize(viewport);
}
