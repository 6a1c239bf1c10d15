import { SIGN_IN_RESEND_DELAY_MS } from '@fyeka/domain/limits';
import { SECOND_MS } from '@fyeka/domain/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerTime } from '../../lib/clock';
import Button from '../ui/Button';
import Column from '../ui/Column';
import Text from '../ui/Text';

/** Counts down to `resendAt` and then becomes a button. */
export default function ResendButton({ resendAt, loading, onPress }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(getServerTime);

  useEffect(() => {
    const interval = setInterval(() => setNow(getServerTime()), SECOND_MS);
    return () => clearInterval(interval);
  }, []);

  const seconds = Math.ceil(Math.min(resendAt - now, SIGN_IN_RESEND_DELAY_MS) / SECOND_MS);
  if (seconds > 0) {
    return (
      <Column padding="md">
        <Text color="secondary" align="center">
          {t('account.code.resendIn', { seconds })}
        </Text>
      </Column>
    );
  }
  return (
    <Button variant="link" label={t('account.code.resend')} loading={loading} onPress={onPress} />
  );
}
