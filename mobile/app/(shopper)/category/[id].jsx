import { useLocalSearchParams } from 'expo-router';

import { createPrefetchedScreen } from '../../../components/app/lazyScreens';

const CategoryScreen = createPrefetchedScreen('CategoryScreen');

export default function CategoryRoute() {
  const { id } = useLocalSearchParams();
  return <CategoryScreen key={id} categoryId={id} />;
}
