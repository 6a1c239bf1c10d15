import { emptySchema } from '../../core/schemas.js';
import { writeDailySummaries } from './dailySummaries.js';
import { getOverview } from './getOverview.js';

export const callables = {
  getOverview: { roles: ['admin'], schema: emptySchema, run: getOverview },
};

export const jobs = {
  writeDailySummaries: { schedule: 'every day 00:10', run: writeDailySummaries },
};
