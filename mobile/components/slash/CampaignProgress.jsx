import { useTranslation } from 'react-i18next';

import ProgressBar from '../ui/ProgressBar';

export default function CampaignProgress({ campaign: { cutCount, helpersNeeded } }) {
  const { t } = useTranslation();
  return (
    <ProgressBar
      segmented
      color="slash"
      value={cutCount}
      max={helpersNeeded}
      label={t('slash.progress', { cutCount, helpersNeeded })}
    />
  );
}
