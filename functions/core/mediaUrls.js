import { z } from 'zod';
import { createRefusal } from './refusal.js';

const MAX_URL_LENGTH = 500;
// A dot segment would leave the accepted prefix once the URL is resolved.
const DOT_SEGMENT = /(\.|%2e){2}/i;

export const mediaUrlSchema = z
  .string()
  .max(MAX_URL_LENGTH)
  .regex(/^[!-~]+$/);

/** Refuses unless each of `urls` is under one of `config.mediaPrefixes`. */
export function checkMediaUrls(config, urls, field) {
  const isAccepted = (url) =>
    !DOT_SEGMENT.test(url) && config.mediaPrefixes.some((prefix) => url.startsWith(prefix));
  if (!urls.every(isAccepted)) throw createRefusal('photoNotAccepted', { field });
}
