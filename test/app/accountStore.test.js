import { refreshTokenRoles } from '../../mobile/lib/account';
import { applyProfile, useAccountStore } from '../../mobile/store/accountStore';
import { signInAs } from './support/render';

jest.mock('../../mobile/lib/account');

const getProfile = () => useAccountStore.getState().profile;

test('a new role is applied only once the token carries it', async () => {
  signInAs();
  const roles = ['shopper', 'admin'];

  refreshTokenRoles.mockResolvedValue(['shopper']);
  await applyProfile({ ...getProfile(), roles });
  expect(getProfile().roles).toEqual(['shopper']);

  refreshTokenRoles.mockResolvedValue(roles);
  await applyProfile({ ...getProfile(), roles, claimedRoles: roles });
  expect(getProfile().roles).toEqual(roles);
});
