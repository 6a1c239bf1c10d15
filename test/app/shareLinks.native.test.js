import { Share } from 'react-native';

import { redirectSystemPath } from '../../mobile/app/+native-intent';
import { useShareLink } from '../../mobile/hooks/useShareLink';
import { setRuntime } from '../../mobile/lib/runtime';
import { primeShopConfig } from '../../mobile/lib/shopConfig';
import { renderHookWithProviders, signInAs } from './support/render';

jest.mock('../../mobile/lib/server', () => ({ callServer: jest.fn() }));
// expo-linking reads the scheme from the app's config.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'fyeka' } },
}));

function renderShareLink({ roles = ['shopper'], linkBaseUrl = null }) {
  setRuntime({ functionsUrl: 'https://functions.test' });
  primeShopConfig({ serverTime: Date.now(), linkBaseUrl });
  signInAs({ roles, referralCode: 'ABC234' });
  return renderHookWithProviders(useShareLink).result.current;
}

describe('useShareLink', () => {
  test.each([
    ["an earner's link carries their code", ['shopper', 'earner'], '?ref=ABC234'],
    ["a shopper's link carries no code", ['shopper'], ''],
  ])('%s', async (_title, roles, expectedQuery) => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await renderShareLink({ roles }).shareProduct({ id: 'p1', title: 'Pots & pans' });
    expect(Share.share).toHaveBeenLastCalledWith({
      message: `Look at this on Fyeka: Pots & pans\nhttps://functions.test/link/product/p1${expectedQuery}`,
    });
  });

  test("a link uses the shop's domain when it has one", () => {
    const links = renderShareLink({ roles: ['earner'], linkBaseUrl: 'https://fyeka.test/' });
    expect(links.getReferralLink()).toBe('https://fyeka.test/join?ref=ABC234');
  });
});

describe('redirectSystemPath', () => {
  test.each([
    ['https://functions.test/link/slash/c1?ref=ABC234', '/slash/c1?ref=ABC234'],
    ['https://fyeka.test/product/p1/?lang=sw', '/product/p1'],
    ['https://fyeka.test/join?ref=abc234', '/?ref=ABC234'],
    ['fyeka:///slash/c1', '/slash/c1'],
    ['fyeka:///orders/o1', 'fyeka:///orders/o1'],
  ])('%s opens %s', (path, expectedRoute) => {
    expect(redirectSystemPath({ path })).toBe(expectedRoute);
  });
});
