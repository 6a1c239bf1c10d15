import { callServer } from './server';

export const describeCommissions = (earnerId) => ({
  collection: 'commissions',
  where: [['earnerId', '==', earnerId]],
  orderBy: [['createdAt', 'desc']],
});

export const joinEarningProgramme = () => callServer('joinEarningProgramme');
export const getEarnerSummary = () => callServer('getEarnerSummary');
