import { emptySchema } from '../../core/schemas.js';
import { checkReferralCode } from './checkReferralCode.js';
import { confirmCommissions } from './confirmCommissions.js';
import { getEarnerSummary } from './getEarnerSummary.js';
import { joinEarningProgramme } from './joinEarningProgramme.js';
import { referralCodeSchema } from './schemas.js';

export const callables = {
  joinEarningProgramme: { roles: ['shopper'], schema: emptySchema, run: joinEarningProgramme },
  checkReferralCode: { roles: 'anyone', schema: referralCodeSchema, run: checkReferralCode },
  getEarnerSummary: { roles: ['earner'], schema: emptySchema, run: getEarnerSummary },
};

export const jobs = {
  confirmCommissions: { schedule: 'every 60 minutes', run: confirmCommissions },
};
