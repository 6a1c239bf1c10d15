import { expect, test } from './support/fixtures.js';

test('a failed submit scrolls to the error of a select field', async ({ shop, openApp }) => {
  const page = await openApp(await shop.createSeller(), '/seller/listing/new', { width: 320 });
  await page.getByLabel('Title', { exact: true }).fill('Steel kettle');
  await page.getByLabel('Retail price').fill('30000');
  await page.getByLabel('In stock').fill('12');

  await page.getByRole('button', { name: 'Publish listing' }).click();

  await expect(page.getByText('Choose a category.')).toBeInViewport();
});
