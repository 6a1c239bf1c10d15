import { once } from 'node:events';
import express from 'express';

async function listenOnLoopback(server) {
  const app = express();
  // Cloud Functions parses the body and keeps its bytes in `rawBody`.
  const keepRawBody = (request, _response, rawBody) => Object.assign(request, { rawBody });
  app.use(express.json({ verify: keepRawBody }));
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
