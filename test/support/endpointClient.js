import { once } from 'node:events';
import express from 'express';

/** Like Cloud Functions, parses a body of up to 32 MB and keeps its bytes in `rawBody`. */
export const parseJsonBody = express.json({
  limit: '32mb',
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
});

async function listenOnLoopback(server) {
  const app = express();
  app.use(parseJsonBody);
  app.use('/:name', (request, response) =>
    server.handleRequest(request.params.name, request, response),
  );

  const httpServer = app.listen(0, '127.0.0.1').unref();
  httpServer.on('connection', (socket) => socket.unref());
  await once(httpServer, 'listening');
  return `http://127.0.0.1:${httpServer.address().port}`;
}

/** Returns a `fetch` for the HTTP endpoints of `server`, such as '/paymentWebhook'. */
export function createEndpointClient(server) {
  let origin;
  return async function fetchEndpoint(path, options) {
    origin ??= listenOnLoopback(server);
    return fetch(`${await origin}${path}`, options);
  };
}
