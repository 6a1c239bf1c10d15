import { addSignOutListener } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

/** The carrier of the seller's last shipment, which is the default for the next one. */
export const useCarrierStore = createPersistedStore('carrier', { carrier: '' });

addSignOutListener(() => useCarrierStore.setState({ carrier: '' }));
