import { createPrefetchedScreen } from '../../../components/app/lazyScreens';

export default createPrefetchedScreen('ReviewsScreen');
