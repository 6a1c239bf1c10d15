import { exportListings, exportOrders, shareImportTemplate } from '../lib/sellerExports';
import { useAction } from './useAction';

export const useExportListings = () => useAction(exportListings);
export const useExportOrders = () => useAction(exportOrders);
export const useShareImportTemplate = () => useAction(shareImportTemplate);
