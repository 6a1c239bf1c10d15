import { execaNode } from 'execa';

const SCRIPT_URL = new URL('orderProcess.js', import.meta.url);

/**
 * Starts an instance of `shop` in a new process. Resolves to a function that makes it place all
 * `orders` (`{ buyer, request }`) at once, and returns their outcome counts.
 */
export async function startOrderProcess({ projectId }, orders, { isKilledAtGateway } = {}) {
  const subprocess = execaNode(SCRIPT_URL, { ipcInput: { projectId, orders, isKilledAtGateway } });
  await subprocess.getOneMessage();
  return async function placeOrders() {
    await subprocess.sendMessage('start');
    return (await subprocess).ipcOutput.at(-1);
  };
}
