import { ServerError } from './errors';
import { callServer } from './server';
import { shareFile } from './shareFile';

/** Shares the file that the call `name` returns, and resolves to the rest of the response. */
async function shareServerFile(name, input) {
  const { base64, ...result } = await callServer(name, input);
  try {
    await shareFile({ ...result, base64 });
  } catch (error) {
    throw new ServerError({ reason: 'documentNotShared' }, error);
  }
  return result;
}

export const exportListings = (input) => shareServerFile('exportListings', input);
export const exportOrders = (input) => shareServerFile('exportOrders', input);
export const shareImportTemplate = () => shareServerFile('getImportTemplate');
