import express from 'express';
import { getBasePort } from '../../lib/environment.js';
import { DEFAULT_BASE_PORT } from '../../ports.js';
import { getUrls } from '../../project.js';
import {
  getGatewayPayment,
  listPendingPayments,
  recordPaymentResult,
  sendPaymentCallback,
} from '../services/gateway.js';
import { listRecentMessages } from '../services/outbox.js';
import { moveClock } from '../state.js';
import { CLOCK_STEPS, renderCardPage, renderDeskPage } from './pages.js';

const MESSAGE_COUNT = 8;
const PAYMENT_RESULTS = ['paid', 'failed'];
const SEE_OTHER = 303;

/** Returns the Express app of the dev desk and of the gateway's card page. */
export function createDeskApp(server) {
  const { db, services } = server;
  const urls = getUrls(getBasePort(DEFAULT_BASE_PORT));
  const deskPath = new URL(urls.desk).pathname;
  const app = express();

  async function settleRequestedPayment(request, response, next) {
    const status = request.body?.status;
    if (!PAYMENT_RESULTS.includes(status)) {
      response.status(400).send('status must be "paid" or "failed".');
      return;
    }
    const payment = await recordPaymentResult(db, request.params.reference, status);
    // The emulator runs one request at a time, so awaiting the webhook here would deadlock.
    sendPaymentCallback(urls.functions, payment).catch(console.error);
    next();
  }

  app.param('reference', async (_request, response, next, reference) => {
    response.locals.payment = /^\w+$/.test(reference) && (await getGatewayPayment(db, reference));
    if (response.locals.payment) next();
    else response.status(404).send('No payment has this reference.');
  });

  app.get('/', async (_request, response) => {
    const [messages, payments] = await Promise.all([
      listRecentMessages(db, MESSAGE_COUNT),
      listPendingPayments(db),
    ]);
    response.send(renderDeskPage({ deskPath, now: services.clock.getTime(), messages, payments }));
  });

  app.get('/status', (_request, response) => {
    response.json({ startedAt: performance.timeOrigin });
  });

  app.post('/payments/:reference', settleRequestedPayment, (_request, response) => {
    response.redirect(SEE_OTHER, deskPath);
  });

  app.get('/card/:reference', (_request, response) => {
    response.send(renderCardPage({ deskPath, payment: response.locals.payment }));
  });

  app.post('/card/:reference', settleRequestedPayment, (request, response) => {
    response.redirect(SEE_OTHER, `${deskPath}/card/${request.params.reference}`);
  });

  app.post('/clock', async (request, response) => {
    const durationMs = Number(request.body?.durationMs);
    const allowedDurations = Object.values(CLOCK_STEPS);
    if (!allowedDurations.includes(durationMs)) {
      response.status(400).send(`durationMs must be one of ${allowedDurations.join(', ')}.`);
      return;
    }
    await moveClock(server, durationMs);
    response.redirect(SEE_OTHER, deskPath);
  });

  app.post('/jobs', async (_request, response) => {
    await server.runJobs();
    response.redirect(SEE_OTHER, deskPath);
  });

  return app;
}
