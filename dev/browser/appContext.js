import { watchPageErrors } from './pageErrors.js';
import { createSignedInState } from './storageState.js';

const PHONE_WIDTH = 390;
const MAX_PHONE_WIDTH = 600;

function getDeviceOptions(width, height) {
  const isPhone = width <= MAX_PHONE_WIDTH;
  const defaultHeight = width < PHONE_WIDTH ? 640 : 844;
  return {
    viewport: { width, height: height ?? defaultHeight },
    isMobile: isPhone,
    hasTouch: isPhone,
  };
}

/**
 * Creates a browser context that acts as one person's phone.
 *
 * @param {import('@playwright/test').Browser} browser
 * @param {object} options
 * @param {object} options.urls The result of `getUrls`.
 * @param {string} [options.customToken] Signs the context in. Without it the user is a guest.
 * @param {'en' | 'sw'} [options.language] The device's language.
 * @param {(text: string) => void} options.onError Receives console errors and uncaught exceptions.
 */
export async function createAppContext(
  browser,
  { urls, customToken, language = 'en', width = PHONE_WIDTH, height, onError },
) {
  const context = await browser.newContext({
    ...getDeviceOptions(width, height),
    baseURL: urls.app,
    locale: `${language}-TZ`,
    timezoneId: 'Africa/Dar_es_Salaam',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: customToken ? await createSignedInState(urls, customToken) : undefined,
  });
  watchPageErrors(context, urls.functions, onError);
  return context;
}
