import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import * as authLayout from '../../mobile/app/(auth)/_layout';
import * as shopperLayout from '../../mobile/app/(shopper)/_layout';
import * as sellerLayout from '../../mobile/app/seller/_layout';
import SignInScreen from '../../mobile/components/account/SignInScreen';
import VerifyScreen from '../../mobile/components/account/VerifyScreen';
import WelcomeScreen from '../../mobile/components/account/WelcomeScreen';
import AppStack from '../../mobile/components/app/AppStack';
import Button from '../../mobile/components/ui/Button';
import Text from '../../mobile/components/ui/Text';
import { useAccount } from '../../mobile/hooks/useAccount';
import { useRequireAccount } from '../../mobile/hooks/useRequireAccount';
import { requestCode, verifyCode } from '../../mobile/lib/account';
import { primeShopConfig } from '../../mobile/lib/shopConfig';
import { applyUid } from '../../mobile/store/accountStore';
import { Providers, signInAs } from './support/render';

jest.mock('../../mobile/lib/account');

const PROFILE = { id: 'neema', name: 'Neema', phone: '+255712345678', roles: ['shopper'] };
const onSlash = jest.fn();

function CampaignScreen() {
  const { uid } = useAccount();
  const slash = useRequireAccount((campaignId) => onSlash(uid, campaignId), { needsPhone: true });
  return <Button label="Slash" onPress={() => slash('campaign-1')} />;
}

const ROUTES = {
  _layout: AppStack,
  '(auth)/_layout': authLayout,
  '(auth)/sign-in': SignInScreen,
  '(auth)/verify': VerifyScreen,
  '(auth)/welcome': WelcomeScreen,
  '(shopper)/_layout': shopperLayout,
  '(shopper)/(tabs)/_layout': AppStack,
  '(shopper)/(tabs)/index': () => <Text>Home</Text>,
  '(shopper)/add-phone': () => <Text>Add phone</Text>,
  '(shopper)/campaign': CampaignScreen,
  'seller/_layout': sellerLayout,
  'seller/(tabs)/_layout': AppStack,
  'seller/(tabs)/index': () => <Text>Today</Text>,
  'seller/returns': () => <Text>Returns</Text>,
};

async function openLink(initialUrl) {
  renderRouter(ROUTES, { initialUrl, wrapper: Providers });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function completeSignIn(profileFields) {
  verifyCode.mockResolvedValue({ token: 'token', profile: { ...PROFILE, ...profileFields } });
  await typeText('Phone number or e-mail', '0712 345 678');
  await pressButton('Send code');
  await typeText('One-time code', '123456');
}

beforeEach(() => {
  onSlash.mockClear();
  applyUid(null);
  primeShopConfig({ serverTime: Date.now(), settings: {}, signInMethods: ['phone', 'email'] });
  requestCode.mockResolvedValue({
    challengeId: 'challenge-1',
    contact: PROFILE.phone,
    resendAt: 0,
  });
});

test("a guest's action runs once after sign-up, with the new account", async () => {
  await openLink('/campaign');
  await pressButton('Slash');
  await completeSignIn({ name: '' });
  await typeText('Your name', 'Neema');
  await pressButton('Continue');
  await waitFor(() => expect(onSlash.mock.calls).toEqual([['neema', 'campaign-1']]));
  expect(screen).toHavePathname('/campaign');
});

test('backing out of sign-in drops the action', async () => {
  await openLink('/campaign');
  await pressButton('Slash');
  await pressButton('Back');
  expect(screen).toHavePathname('/campaign');
  expect(onSlash).not.toHaveBeenCalled();
});

test('an account without a phone is asked for one before an action that needs it', async () => {
  await openLink('/campaign');
  await pressButton('Slash');
  await completeSignIn({ phone: null });
  expect(await screen.findByText('Add phone')).toBeOnTheScreen();
  expect(onSlash).not.toHaveBeenCalled();
});

test('a console link opens its own screen after sign-in', async () => {
  await openLink('/seller/returns');
  await pressButton('Sign in');
  await completeSignIn({ roles: ['shopper', 'seller'] });
  expect(await screen.findByText('Returns')).toBeOnTheScreen();
});

test('a shopper cannot open the seller console', async () => {
  signInAs();
  await openLink('/seller/returns');
  expect(screen.getByText('This is for sellers')).toBeOnTheScreen();
});

test('the system back action leads from a cold-start link to Home', async () => {
  await openLink('/campaign');
  act(() => router.back());
  expect(screen).toHavePathname('/');
});
