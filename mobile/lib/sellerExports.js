import { callServer } from './server';
import { shareExport } from './shareExport';

/** Shares the file that the call `name` returns, and resolves to the rest of the response. */
async function shareServerFile(name, input) {
  const { base64, ...result } = await callServer(name, input);
  await shareExport({ ...result, base64 });
  return result;
}

export const exportListings = (input) => shareServerFile('exportListings', input);
export const exportOrders = (input) => shareServerFile('exportOrders', input);
export const shareImportTemplate = () => shareServerFile('getImportTemplate');
