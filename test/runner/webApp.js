import { once } from 'node:events';
import path from 'node:path';
import compression from 'compression';
import express from 'express';
import { ROOT_DIRECTORY } from '../../dev/lib/environment.js';
import { exportWebApp } from '../../dev/lib/expo.js';
import { assertPortsFree } from '../../dev/lib/processes.js';
import { LOOPBACK_HOST } from '../../dev/project.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app/dist');

/** Exports dev/app for the web and serves it as a CDN would, until this process exits. */
export async function serveWebExport(port) {
  await assertPortsFree([port]);
  await exportWebApp(OUTPUT_DIRECTORY);

  const app = express();
  app.use(compression());
  // Bundles and assets have a content hash in their names.
  app.use(express.static(OUTPUT_DIRECTORY, { index: false, immutable: true, maxAge: '1y' }));
  app.use(['/_expo', '/assets'], (_request, response) => response.sendStatus(404));
  app.use((_request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
  await once(app.listen(port, LOOPBACK_HOST), 'listening');
}
