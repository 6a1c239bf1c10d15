export function goOffline(page) {
  return page.context().setOffline(true);
}

function goOnline(page) {
  return page.context().setOffline(false);
}

/** Restarts the app at `path` with no connection. Its bundle still loads, as it does on a phone. */
export async function restartOffline(page, shop, path = '/') {
  const { auth, firestore, functions } = shop.urls;
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.setBlockedURLs', {
    urls: [auth, firestore, functions].map((url) => `${url}/*`),
  });
  await goOnline(page);
  await page.goto(path, { waitUntil: 'networkidle' });
  // The icon font is part of a phone's bundle, but a browser requests it after the first render.
  await page.getByRole('button').first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await goOffline(page);
  await session.send('Network.setBlockedURLs', { urls: [] });
}
