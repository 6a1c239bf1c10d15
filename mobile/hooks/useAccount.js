import { useAccountStore } from '../store/accountStore';

/** `uid` and `profile` are null for a guest. `isLoading` is true until either case is known. */
export function useAccount() {
  const uid = useAccountStore((state) => state.uid);
  const profile = useAccountStore((state) => state.profile);
  const isLoading = useAccountStore((state) =>
    state.uid ? !state.profile : !state.isAuthResolved,
  );
  const hasRole = (role) => profile?.roles.includes(role) ?? false;
  return { uid, profile, isLoading, hasRole };
}

/** The `uid` once Firebase Auth has confirmed it, which a Firestore listener needs; otherwise null. */
export function useResolvedUid() {
  return useAccountStore((state) => (state.isAuthResolved ? state.uid : null));
}
