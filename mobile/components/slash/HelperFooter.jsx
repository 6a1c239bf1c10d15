import { getNextCutAmount } from '@fyeka/domain/slash';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useOwnCut } from '../../hooks/useSlash';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import Text from '../ui/Text';

function OwnCutNotice({ state, amount }) {
  const { t } = useTranslation();
  const amountText = amount ? t('slash.youCut', { amount }) : undefined;
  if (state === 'new') {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        title={amountText}
        message={t('slash.thanks')}
      />
    );
  }
  return <Notice tone="slash" icon="cut" title={t('errors.alreadySlashed')} message={amountText} />;
}

export default function HelperFooter({ campaign, phase, cuts }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { state, amount, cutPrice, isPending } = useOwnCut(campaign.id, cuts);

  if (state === 'none' && phase === 'active') {
    return (
      <>
        <OfflineNotice message={t('slash.offline')} />
        {isOnline && (
          <Text variant="caption" color="secondary" align="center">
            {t('slash.cutIsFree')}
          </Text>
        )}
        <Button
          variant="slash"
          icon="cut"
          label={t('slash.cut', { amount: getNextCutAmount(campaign) })}
          disabled={!isOnline}
          loading={isPending}
          onPress={cutPrice}
        />
      </>
    );
  }
  return (
    <>
      {state !== 'none' && <OwnCutNotice state={state} amount={amount} />}
      <Button label={t('slash.startOwn')} onPress={() => router.push('/slash/offers')} />
    </>
  );
}
