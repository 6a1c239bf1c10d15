import { callServer } from './server';

export const searchProducts = (input) => callServer('search', input);
export const fetchHome = () => callServer('getHome');
export const fetchRecommendations = (cursor) => callServer('recommend', { cursor });
