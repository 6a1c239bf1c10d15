import { buildShareUrl } from '@fyeka/domain/shareLinks';
import { formatCode } from '@fyeka/domain/text';
import { useTranslation } from 'react-i18next';

import { getRuntime } from '../lib/runtime';
import { shareLink } from '../lib/shareLink';
import { useAccount } from './useAccount';
import { useShopConfig } from './useShopConfig';

/** Shares https links. Those of an enrolled earner carry their referral code. */
export function useShareLink() {
  const { t } = useTranslation();
  const { profile, hasRole } = useAccount();
  const linkBaseUrl = useShopConfig().data?.linkBaseUrl;
  const referralCode = hasRole('earner') ? profile.referralCode : null;

  function getLink(kind, id) {
    const { functionsUrl } = getRuntime();
    return buildShareUrl({ linkBaseUrl, functionsUrl }, { kind, id, referralCode });
  }

  function shareSlash({ id, title, floorPrice, code }) {
    const text = t('links.slashMessage', { title, floorPrice, code: formatCode(code) });
    return shareLink(text, getLink('slash', id));
  }

  return {
    shareSlash,
    shareProduct: ({ id, title }) =>
      shareLink(t('links.productMessage', { title }), getLink('product', id)),
    shareReferral: () => shareLink(t('links.referralMessage'), getLink('join')),
    getReferralLink: () => getLink('join'),
  };
}
