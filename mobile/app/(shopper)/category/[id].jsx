import { useLocalSearchParams } from 'expo-router';

import CategoryScreen from '../../../components/search/CategoryScreen';

export default function CategoryRoute() {
  const { id } = useLocalSearchParams();
  return <CategoryScreen key={id} categoryId={id} />;
}
