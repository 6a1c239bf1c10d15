import { getLocalDate } from '@fyeka/domain/time';

import { signOutUser } from './account';
import { getServerTime } from './clock';
import { callServer } from './server';
import { shareExport } from './shareExport';

async function fetchPages(after) {
  return (await callServer('exportAccountData', { after })).pages;
}

/** Returns the items of `page` and of its section's later pages. */
async function fetchSectionItems({ section, items, cursor }) {
  if (!cursor) return items;
  const [nextPage] = await fetchPages({ section, cursor });
  return items.concat(await fetchSectionItems(nextPage));
}

export async function shareAccountData() {
  const accountData = { exportedAt: getServerTime() };
  for (const page of await fetchPages(null)) {
    accountData[page.section] = await fetchSectionItems(page);
  }
  await shareExport({
    fileName: `fyeka-account-${getLocalDate(accountData.exportedAt)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(accountData, null, 2),
  });
}

export const checkAccountDeletion = () => callServer('checkAccountDeletion');

export async function deleteAccount(input) {
  await callServer('deleteAccount', input);
  await signOutUser();
}
