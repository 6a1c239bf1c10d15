import { cancelSlash } from './closeCampaign.js';
import { cutCampaignPrice } from './cutCampaignPrice.js';
import { expireSlashCampaigns } from './expireSlashCampaigns.js';
import { findSlash } from './slashCodes.js';
import { listSlashOffers, listSlashRules } from './listSlashRules.js';
import {
  campaignIdSchema,
  findSlashSchema,
  productIdSchema,
  rulePageSchema,
  saveSlashRuleSchema,
  startSlashSchema,
} from './schemas.js';
import { saveSlashRule, stopSlashRule } from './slashRules.js';
import { startSlash } from './startSlash.js';

export const callables = {
  listSlashOffers: { roles: 'anyone', schema: rulePageSchema, run: listSlashOffers },
  findSlash: { roles: 'anyone', schema: findSlashSchema, run: findSlash },
  startSlash: { roles: ['shopper'], schema: startSlashSchema, run: startSlash },
  slash: { roles: ['shopper'], schema: campaignIdSchema, run: cutCampaignPrice },
  cancelSlash: { roles: ['shopper'], schema: campaignIdSchema, run: cancelSlash },
  listSlashRules: { roles: ['admin'], schema: rulePageSchema, run: listSlashRules },
  saveSlashRule: { roles: ['admin'], schema: saveSlashRuleSchema, run: saveSlashRule },
  stopSlashRule: { roles: ['admin'], schema: productIdSchema, run: stopSlashRule },
};

export const jobs = {
  expireSlashCampaigns: { schedule: 'every 5 minutes', run: expireSlashCampaigns },
};
