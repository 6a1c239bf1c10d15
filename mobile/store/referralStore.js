import * as Linking from 'expo-linking';

import { createPersistedStore } from './createPersistedStore';

/** The referral code last typed or opened in a link, kept until it is sent with a sign-in. */
export const useReferralStore = createPersistedStore('referral', { referralCode: '' });

export function setReferralCode(referralCode) {
  useReferralStore.setState({ referralCode });
}

function captureReferralCode(url) {
  const referralCode = url && Linking.parse(url).queryParams?.ref;
  if (referralCode) setReferralCode(referralCode);
}

export async function startReferralCapture() {
  Linking.addEventListener('url', ({ url }) => captureReferralCode(url));
  captureReferralCode(await Linking.getInitialURL());
}
