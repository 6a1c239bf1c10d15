import { useLocalSearchParams } from 'expo-router';

import ProductScreen from '../../../components/productPage/ProductScreen';

export default function ProductRoute() {
  const { id } = useLocalSearchParams();
  return <ProductScreen key={id} productId={id} />;
}
