import { router, useNavigation } from 'expo-router';

/** Returns a function that closes every sign-in screen and reveals the screen that opened them. */
export function useExitSignIn() {
  const navigation = useNavigation();
  return () => {
    const rootStack = navigation.getParent();
    if (rootStack.canGoBack()) rootStack.goBack();
    else router.replace('/');
  };
}
