// A server instance in a process of its own; see startOrderProcess.js.
import { getOneMessage, sendMessage } from 'execa';
import { countOutcomes } from '../../support/assertions.js';
import { retryWhileBusy } from '../../support/retry.js';
import { createTestShop } from '../../support/shop.js';

const { projectId, orders, isKilledAtGateway } = await getOneMessage();
const shop = createTestShop({ projectId });
if (isKilledAtGateway) shop.services.gateway.start = () => process.kill(process.pid, 'SIGKILL');

// Connects first, so that all processes send their orders at the same time.
await shop.createContext();
await Promise.all([getOneMessage(), sendMessage('ready')]);

const calls = orders.map(({ buyer, request }) =>
  retryWhileBusy(() => shop.call(buyer, 'placeOrder', request)),
);
await sendMessage(await countOutcomes(calls));
