import * as Linking from 'expo-linking';

import { createPersistedStore } from './createPersistedStore';

/** The referral code of the last opened link, kept until it is sent with a sign-in. */
export const useReferralStore = createPersistedStore('referral', { referralCode: null });

function captureReferralCode(url) {
  const referralCode = url && Linking.parse(url).queryParams?.ref;
  if (referralCode) useReferralStore.setState({ referralCode });
}

export async function startReferralCapture() {
  Linking.addEventListener('url', ({ url }) => captureReferralCode(url));
  captureReferralCode(await Linking.getInitialURL());
}

export function clearReferralCode() {
  useReferralStore.setState({ referralCode: null });
}
