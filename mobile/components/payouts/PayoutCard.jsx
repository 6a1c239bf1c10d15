import { findPayoutProblem, getPayableAmount, MIN_PAYOUT_AMOUNT } from '@fyeka/domain/payouts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../lib/errors';
import OfflineNotice from '../app/OfflineNotice';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';
import PayoutRequestSheet from './PayoutRequestSheet';

/** Requests a payout of `balance`: that of `store`, or without one the earner's. */
export default function PayoutCard({ balance, store = null }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isRefused, setIsRefused] = useState(false);
  const amount = getPayableAmount(balance);
  const heldAmount = balance.available - amount;
  const problem = findPayoutProblem(balance, store);
  const isBelowMinimum = problem?.reason === 'payoutBelowMinimum';
  const minimumText = t('payouts.minimum', { minimum: MIN_PAYOUT_AMOUNT });

  function startRequest() {
    setIsRefused(isBelowMinimum);
    setIsSheetOpen(!isBelowMinimum);
  }

  return (
    <>
      {problem && !isBelowMinimum ? (
        <Notice tone="waiting" icon="time-outline" message={getErrorMessage(problem)} />
      ) : (
        <Card>
          {isBelowMinimum && (
            <ProgressBar value={amount} max={MIN_PAYOUT_AMOUNT} label={minimumText} />
          )}
          {isBelowMinimum && isRefused ? (
            <Notice tone="danger" icon="alert-circle-outline" message={getErrorMessage(problem)} />
          ) : (
            <Text variant="caption" color="secondary">
              {isBelowMinimum
                ? minimumText
                : t(heldAmount > 0 ? 'payouts.readyInPart' : 'payouts.ready', {
                    amount,
                    heldAmount,
                  })}
            </Text>
          )}
          <OfflineNotice />
          <Button
            size="small"
            variant={isBelowMinimum ? 'secondary' : 'primary'}
            label={t('payouts.request.title')}
            disabled={!isOnline}
            onPress={startRequest}
          />
        </Card>
      )}
      {isSheetOpen && (
        <PayoutRequestSheet
          payoutRole={store ? 'seller' : 'earner'}
          amount={amount || balance.requested}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
