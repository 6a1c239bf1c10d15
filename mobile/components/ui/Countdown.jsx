import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { secondsToHours } from 'date-fns/secondsToHours';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { Fragment, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SPACE } from '../../constants/theme';
import Row from './Row';
import Text from './Text';

const TICK_INTERVAL_MS = 1000;
const VARIANTS = {
  slash: { boxColor: 'slash', digitColor: 'inverse' },
  onHero: { boxColor: 'inverse', digitColor: 'slash' },
};

function formatClockParts(seconds) {
  const parts = [secondsToHours(seconds), secondsToMinutes(seconds) % 60, seconds % 60];
  return parts.map((part) => String(part).padStart(2, '0'));
}

/** `getTime` returns the current epoch milliseconds. */
export default function Countdown({ endsAt, getTime = Date.now, variant = 'slash' }) {
  const { t } = useTranslation();
  const [now, setNow] = useState(getTime);
  const remainingSeconds = Math.max(
    0,
    differenceInSeconds(endsAt, now, { roundingMethod: 'ceil' }),
  );

  const updateNow = useEffectEvent(() => setNow(getTime()));

  useEffect(() => {
    const intervalId = setInterval(() => updateNow(), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const parts = formatClockParts(remainingSeconds);
  const { boxColor, digitColor } = VARIANTS[variant];
  return (
    <Row gap="xxs" accessible role="timer" aria-label={t('ui.timeLeft', { time: parts.join(':') })}>
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="bodyStrong" color={boxColor}>
              :
            </Text>
          )}
          <View style={[styles.box, { backgroundColor: COLORS[boxColor] }]}>
            <Text variant="bodyStrong" color={digitColor} style={styles.digits}>
              {part}
            </Text>
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.badge,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
