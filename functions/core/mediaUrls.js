import { z } from 'zod';
import { createRefusal } from './refusal.js';

const MAX_URL_LENGTH = 500;
// A dot segment would leave the accepted prefix once the URL is resolved.
const DOT_SEGMENT = /(\.|%2e){2}/i;
// Another spelling, such as '/media/./<id>', would serve the photo but skip its ownership check.
const BUILT_IN_URL = /^\/media\/[a-z0-9]{20}$/;

export const mediaUrlSchema = z
  .string()
  .max(MAX_URL_LENGTH)
  .regex(/^[!-~]+$/);

function isAcceptedUrl(config, url) {
  if (url.startsWith('/media/')) return BUILT_IN_URL.test(url);
  return !DOT_SEGMENT.test(url) && config.mediaPrefixes.some((prefix) => url.startsWith(prefix));
}

/** Refuses unless each of `urls` is under one of `config.mediaPrefixes`. */
export function checkMediaUrls(config, urls, field) {
  const isAccepted = (url) => isAcceptedUrl(config, url);
  if (!urls.every(isAccepted)) throw createRefusal('photoNotAccepted', { field });
}
