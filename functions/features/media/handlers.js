import { removeMedia, removeUnusedMedia } from './removeMedia.js';
import { removeMediaSchema, uploadMediaSchema } from './schemas.js';
import { serveMedia } from './serveMedia.js';
import { uploadMedia } from './uploadMedia.js';

export const callables = {
  uploadMedia: { roles: ['shopper'], schema: uploadMediaSchema, run: uploadMedia },
  removeMedia: { roles: ['shopper'], schema: removeMediaSchema, run: removeMedia },
};

export const endpoints = { media: { run: serveMedia } };

export const jobs = { removeUnusedMedia: { schedule: 'every day 03:30', run: removeUnusedMedia } };
