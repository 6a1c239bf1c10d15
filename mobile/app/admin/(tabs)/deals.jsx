import { createOnDemandScreen } from '../../../components/app/lazyScreens';

export default createOnDemandScreen('AdminDealsScreen');
