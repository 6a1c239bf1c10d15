import { handleLinkRequest } from './handleLinkRequest.js';

export const endpoints = {
  link: { run: handleLinkRequest },
};
