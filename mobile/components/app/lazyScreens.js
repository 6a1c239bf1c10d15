// The web export moves a module that two dynamic imports share into the first download, so the
// lazy screens form two groups instead of one import each.
import { createScreenGroup } from './createScreenGroup';

const prefetchedGroup = createScreenGroup(() => import('./prefetchedScreens'));
const onDemandGroup = createScreenGroup(() => import('./onDemandScreens'));

/** Returns a route component for the entry `screenName` of prefetchedScreens.js. */
export const createPrefetchedScreen = prefetchedGroup.createScreen;

/** Returns a route component for the entry `screenName` of onDemandScreens.js. */
export const createOnDemandScreen = onDemandGroup.createScreen;

/** Loads the shopper's screens ahead of their use, so that they also open offline. */
export const prefetchScreens = prefetchedGroup.loadScreens;
