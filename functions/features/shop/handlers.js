import { emptySchema } from '../../core/schemas.js';
import { getShopConfig } from '../../core/settings.js';

export const callables = {
  getShopConfig: { roles: 'anyone', schema: emptySchema, run: getShopConfig },
};

export const endpoints = {
  // The app's connectivity check.
  ping: {
    options: { cors: true },
    run: (_dependencies, _request, response) => {
      response.set('Cache-Control', 'no-store').status(204).end();
    },
  },
};
