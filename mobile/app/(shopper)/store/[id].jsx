import { useLocalSearchParams } from 'expo-router';

import { createPrefetchedScreen } from '../../../components/app/lazyScreens';

const StorefrontScreen = createPrefetchedScreen('StorefrontScreen');

export default function StoreRoute() {
  const { id } = useLocalSearchParams();
  return <StorefrontScreen key={id} storeId={id} />;
}
