import { useLocalSearchParams } from 'expo-router';

import StorefrontScreen from '../../../components/storefront/StorefrontScreen';

export default function StoreRoute() {
  const { id } = useLocalSearchParams();
  return <StorefrontScreen key={id} storeId={id} />;
}
