import { applyCut, findCutProblem, getPurchaseDeadline } from '@fyeka/domain/slash';
import { getFirstName } from '@fyeka/domain/text';
import { DAY_MS } from '@fyeka/domain/time';
import { getContactHashes } from '../../core/ids.js';
import { consumeRateLimit } from '../../core/rateLimit.js';
import { createRefusal, throwIfProblem } from '../../core/refusal.js';
import { runTransaction } from '../../core/transaction.js';
import { notifyProfile } from '../inbox/notifyProfile.js';
import { checkSlashIsEnabled } from './checkSlashIsEnabled.js';
import { describeSlashCompleted, describeSlashCut } from './notifications.js';

async function recordCut(transaction, campaignId) {
  const { caller: helper, config, now, settings } = transaction.context;
  const campaignPath = `slashCampaigns/${campaignId}`;
  const cutPath = `${campaignPath}/cuts/${helper.id}`;
  // A cut is public, so the contact hashes are in a private collection.
  const contactPaths = getContactHashes(config, helper).map(
    (contactHash) => `slashContacts/${campaignId}_${contactHash}`,
  );
  const [campaign, ...cutRecords] = await transaction.getAll([
    campaignPath,
    cutPath,
    ...contactPaths,
  ]);
  if (!campaign) throw createRefusal('notFound');
  const hasCut = cutRecords.some(Boolean);
  throwIfProblem(findCutProblem({ campaign, helper, hasCut, settings, now }));
  checkSlashIsEnabled(transaction.context);
  await consumeRateLimit(transaction, {
    key: `slashCuts:${helper.phone}`,
    limit: settings.maxCutsPerDay,
    windowMs: DAY_MS,
    reason: 'tooManyCuts',
  });

  const changes = applyCut(campaign);
  const { currentPrice, status } = changes;
  const amount = campaign.currentPrice - currentPrice;
  transaction.update(campaignPath, changes);
  const cut = transaction.create(cutPath, {
    campaignId,
    helperId: helper.id,
    firstName: getFirstName(helper.name),
    amount,
    createdAt: now,
  });
  for (const contactPath of contactPaths) {
    transaction.create(contactPath, { deleteAt: new Date(getPurchaseDeadline(campaign)) });
  }

  const describeEvent = status === 'completed' ? describeSlashCompleted : describeSlashCut;
  notifyProfile(transaction, campaign.profileId, describeEvent({ ...campaign, ...changes }, cut));
  return { amount, currentPrice, status };
}

export function cutCampaignPrice(context, { campaignId }) {
  return runTransaction(context, (transaction) => recordCut(transaction, campaignId), {
    queueKeys: [`slashCampaigns/${campaignId}`, `slashCuts:${context.caller.id}`],
  });
}
