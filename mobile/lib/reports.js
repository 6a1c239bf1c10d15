import { callServer } from './server';

export const submitReport = (input) => callServer('submitReport', input);
export const resolveReport = (input) => callServer('resolveReport', input);
