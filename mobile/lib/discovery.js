import { callServer } from './server';

export const searchProducts = (input) => callServer('search', input);
export const fetchHome = ({ asGuest }) => callServer('getHome', {}, { asGuest });
export const fetchRecommendations = (cursor) => callServer('recommend', { cursor });
