// Importing this module loads every feature. A deployed instance uses `findHandler` instead.
import { collectHandlers } from './featureLoader.js';

export const callables = collectHandlers('callables');
export const endpoints = collectHandlers('endpoints');
export const jobs = collectHandlers('jobs');
