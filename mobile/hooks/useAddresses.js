import { findDefaultAddress } from '@fyeka/domain/address';
import { MINUTE_MS } from '@fyeka/domain/time';
import { useQueryClient } from '@tanstack/react-query';

import { deleteAddress, listAddresses, saveAddress } from '../lib/addresses';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useCanStartBackgroundWork } from './useCanStartBackgroundWork';
import { useServerQuery } from './useServerQuery';

const STALE_TIME_MS = 10 * MINUTE_MS;

const getAddressesKey = (uid) => ['addresses', uid];

export function useAddresses({ enabled = true } = {}) {
  const { uid } = useAccount();
  return useServerQuery(getAddressesKey(uid), () => listAddresses(uid), {
    enabled: Boolean(uid) && enabled,
    staleTime: STALE_TIME_MS,
    persist: 'private',
  });
}

/** The region of the default address, or null if there is none or it has not loaded. */
export function useDefaultRegion() {
  const { data: addresses = [] } = useAddresses({ enabled: useCanStartBackgroundWork() });
  return findDefaultAddress(addresses)?.region ?? null;
}

function useAddressAction(changeAddresses) {
  const { uid } = useAccount();
  const queryClient = useQueryClient();
  return useAction((input) => changeAddresses(uid, input), {
    onSuccess: (addresses) => queryClient.setQueryData(getAddressesKey(uid), addresses),
  });
}

export const useSaveAddress = () => useAddressAction(saveAddress);

export const useDeleteAddress = () => useAddressAction(deleteAddress);
