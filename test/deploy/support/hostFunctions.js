// Serves the exports of the production entry over HTTP on loopback, as Cloud Functions does,
// and sends the port to the parent process.
import express from 'express';
import cloudFunctions from '../../../functions/index.cjs';

const app = express();
const keepRawBody = (request, _response, rawBody) => Object.assign(request, { rawBody });
app.use(express.json({ verify: keepRawBody }));
for (const [name, cloudFunction] of Object.entries(cloudFunctions)) {
  app.use(`/${name}`, (request, response) => cloudFunction(request, response));
}
const server = app.listen(0, '127.0.0.1', () => process.send(server.address().port));
