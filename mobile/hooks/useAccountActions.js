import { parseContact } from '@fyeka/domain/contact';
import { normalizeCode } from '@fyeka/domain/text';

import { addPhone, checkReferralCode, requestCode, saveName } from '../lib/account';
import { getServerTime } from '../lib/clock';
import { patchProfile, signInWithCode } from '../store/accountStore';
import { setReferralCode, useReferralStore } from '../store/referralStore';
import { setSignInChallenge, useSignInStore } from '../store/signInStore';
import { useAction } from './useAction';

/** Requests a sign-in code, unless the one just sent to the same contact cannot be resent yet. */
export function useStartSignIn() {
  return useAction(async ({ contact, referralCode: typedCode }) => {
    const referralCode = normalizeCode(typedCode);
    // A referrer is set only at sign-up, so a mistyped code must be refused before it.
    if (referralCode) await checkReferralCode({ referralCode });
    setReferralCode(referralCode);
    const { challenge } = useSignInStore.getState();
    const isSameContact = challenge?.contact === parseContact(contact).value;
    if (isSameContact && getServerTime() < challenge.resendAt) return;
    setSignInChallenge(await requestCode({ contact }));
  });
}

export function useCompleteSignIn() {
  return useAction(async ({ challengeId, code }) => {
    const referralCode = useReferralStore.getState().referralCode || undefined;
    const profile = await signInWithCode({ challengeId, code, referralCode });
    setReferralCode('');
    setSignInChallenge(null);
    return profile;
  });
}

export function useRequestCode(onSuccess) {
  return useAction(requestCode, { onSuccess });
}

export function useAddPhone() {
  return useAction(addPhone, { onSuccess: ({ phone }) => patchProfile({ phone }) });
}

export function useSaveName() {
  return useAction(saveName, { onSuccess: (_result, { name }) => patchProfile({ name }) });
}
