import { formatMoney } from '@fyeka/domain/money';
import { getPurchaseDeadline } from '@fyeka/domain/slash';
import { getLocalDate, getLocalTime } from '@fyeka/domain/time';

function createNotification(kind, campaign, text) {
  return { kind, topic: 'slash', link: `/slash/${campaign.id}`, text };
}

/** Returns the purchase deadline as 'DD/MM/YYYY HH:mm', which reads the same in both languages. */
function formatDeadline(campaign) {
  const deadline = getPurchaseDeadline(campaign);
  return `${getLocalDate(deadline).split('-').reverse().join('/')} ${getLocalTime(deadline)}`;
}

function describePurchaseTerms(campaign) {
  const price = formatMoney(campaign.currentPrice);
  const deadline = formatDeadline(campaign);
  return {
    en: `Buy ${campaign.title} for ${price} before ${deadline}.`,
    sw: `Nunua ${campaign.title} kwa ${price} kabla ya ${deadline}.`,
  };
}

export function describeSlashCut(campaign, { helperId, firstName, amount }) {
  const price = formatMoney(campaign.currentPrice);
  const remainingCount = campaign.helpersNeeded - campaign.cutCount;
  const notification = createNotification('slashCut', campaign, {
    en: {
      title: `${firstName || 'A friend'} cut ${formatMoney(amount)}`,
      body: `${campaign.title} is now ${price}. Friends still needed: ${remainingCount}.`,
    },
    sw: {
      title: `${firstName || 'Rafiki'} amefyeka ${formatMoney(amount)}`,
      body: `Bei ya ${campaign.title} sasa ni ${price}. Marafiki wanaohitajika bado: ${remainingCount}.`,
    },
  });
  // The text names the helper, so the deletion of their account finds the item by `actorId`.
  return { ...notification, actorId: helperId };
}

export function describeSlashCompleted(campaign) {
  const terms = describePurchaseTerms(campaign);
  return createNotification('slashCompleted', campaign, {
    en: { title: 'You reached the floor price', body: terms.en },
    sw: { title: 'Umefikia bei ya mwisho', body: terms.sw },
  });
}

export function describeSlashExpired(campaign) {
  const terms = describePurchaseTerms(campaign);
  return createNotification('slashExpired', campaign, {
    en: { title: 'Time is up, but you can still buy', body: terms.en },
    sw: { title: 'Muda umeisha, lakini bado unaweza kununua', body: terms.sw },
  });
}

export function describeSlashLapsed(campaign) {
  return createNotification('slashLapsed', campaign, {
    en: {
      title: 'Your slash has ended',
      body: `${campaign.title} is no longer set aside for you.`,
    },
    sw: { title: 'Muda wa kununua umeisha', body: `Hatukuwekei tena ${campaign.title}.` },
  });
}
