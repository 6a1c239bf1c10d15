import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import {
  findAccessibilityViolations,
  findHorizontalOverflow,
  findSplitWords,
  findUntranslatedText,
} from './routes/pageChecks.js';

test('reports a box that its parent clips', async ({ page }) => {
  await page.setContent(
    '<div style="width: 50px; overflow: hidden"><p style="width: 80px">Wide</p></div>',
  );
  expect(await page.evaluate(findHorizontalOverflow)).toEqual(['overflow: Wide']);
});

test('reports an amount that wraps', async ({ page }) => {
  await page.setContent('<p style="width: 50px">TSh 5,000,000</p>');
  expect(await page.evaluate(findSplitWords)).toEqual(['split word: TSh 5,000,000']);
});

test('reports a text key in a label', async ({ page }) => {
  await page.setContent('<button aria-label="cart.remove"></button>');
  expect(await page.evaluate(findUntranslatedText, ['cart'])).toEqual([
    'untranslated: cart.remove',
  ]);
});

test('reports a button without a name', async ({ page }) => {
  await page.setContent('<button></button>');
  await page.evaluate(axe.source);
  expect(await page.evaluate(findAccessibilityViolations)).toContain(
    'axe button-name: <button></button>',
  );
});
